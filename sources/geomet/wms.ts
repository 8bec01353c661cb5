/** Conventions of GeoMet's Web Map Service, shared by the forecast model and the radar. */
import { attempt } from 'es-toolkit/util';
import { XMLParser } from 'fast-xml-parser';
import * as v from 'valibot';

import type { Timestamp } from '@/core/time';

export const WMS_PATH = '/geomet';
export const WMS_BASE_PARAMS = { SERVICE: 'WMS', VERSION: '1.3.0' };

/** GeoMet refuses a `TIME` that has milliseconds. */
export function formatWmsTime(time: Timestamp): string {
  return new Date(time).toISOString().replace(/\.\d+Z$/, 'Z');
}

/**
 * Returns `undefined` if `xml` is not XML or does not match `schema`. Namespace prefixes are
 * removed, attributes become string properties, and an element's text is its `#text` property.
 */
export function parseXml<TOutput>(
  schema: v.GenericSchema<unknown, TOutput>,
  xml: string,
): TOutput | undefined {
  const parser = new XMLParser({
    alwaysCreateTextNode: true,
    attributeNamePrefix: '',
    ignoreAttributes: false,
    parseTagValue: false,
    removeNSPrefix: true,
  });
  const [, document] = attempt((): unknown => parser.parse(xml));
  const result = v.safeParse(schema, document);
  return result.success ? result.output : undefined;
}

const ExceptionReportSchema = v.object({
  ServiceExceptionReport: v.object({
    ServiceException: v.object({
      code: v.optional(v.string()),
      '#text': v.optional(v.string(), ''),
    }),
  }),
});

/** GeoMet sends errors as XML with status 200. Returns `undefined` if `body` is not one. */
export function parseServiceException(
  body: string,
): { code?: string; message: string } | undefined {
  const exception = parseXml(ExceptionReportSchema, body)?.ServiceExceptionReport.ServiceException;
  return exception && { code: exception.code, message: exception['#text'] };
}
