/** Conventions of GeoMet's Web Map Service, shared by the sample model and the sample radar. */
import { mapKeys } from 'es-toolkit';
import type { Context } from 'hono';

/** The query parameters by upper-case name, because WMS names are case-insensitive. */
export function getWmsParams(context: Context): Record<string, string | undefined> {
  return mapKeys(context.req.query(), (_, name) => name.toUpperCase());
}

/** GeoMet reports errors as XML with status 200. The arguments are not escaped. */
export function createWmsException(code: string, locator: string, message: string): Response {
  const body = `<?xml version="1.0" encoding="utf-8"?>
<ogc:ServiceExceptionReport version="1.3.0" xmlns:ogc="http://www.opengis.net/ogc">
  <ogc:ServiceException code="${code}" locator="${locator}">${message}</ogc:ServiceException>
</ogc:ServiceExceptionReport>`;
  return new Response(body, { headers: { 'Content-Type': 'text/xml' } });
}
