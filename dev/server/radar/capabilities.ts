import { range } from 'es-toolkit';

import { floorTime, MINUTE_MS, type Timestamp } from '@/core/time';

import { formatInstant } from '../format';

const SCAN_STEP_MINUTES = 6;
const SCAN_COUNT = 31;
const PUBLICATION_DELAY_MS = 3 * MINUTE_MS;

/** The times that the service accepts at `requestTime`, oldest first. */
export function listScanInstants(requestTime: Timestamp): string[] {
  const stepMs = SCAN_STEP_MINUTES * MINUTE_MS;
  const newestTime = floorTime(requestTime - PUBLICATION_DELAY_MS, stepMs);
  return range(1 - SCAN_COUNT, 1).map((index) => formatInstant(newestTime + index * stepMs));
}

export function createCapabilities(layerName: string, requestTime: Timestamp): Response {
  const instants = listScanInstants(requestTime);
  const interval = `${instants[0]}/${instants.at(-1)}/PT${SCAN_STEP_MINUTES}M`;
  const body = `<?xml version="1.0" encoding="UTF-8"?>
<WMS_Capabilities version="1.3.0" xmlns="http://www.opengis.net/wms">
  <Capability>
    <Layer><Title>Sample GeoMet</Title>
      <Layer><Title>Weather radar</Title>
        <Layer><Title>North American radar composite</Title>
          <Layer queryable="1">
            <Name>${layerName}</Name>
            <Dimension name="time" units="ISO8601" default="${instants.at(-1)}" nearestValue="0">${interval}</Dimension>
          </Layer>
        </Layer>
      </Layer>
    </Layer>
  </Capability>
</WMS_Capabilities>`;
  return new Response(body, { headers: { 'Content-Type': 'text/xml' } });
}
