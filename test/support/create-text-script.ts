import { type SessionScript } from '@dev/sample-data/add-scripted-session';

export const TEXT_FIELDS = [
  'name',
  'client',
  'site',
  'room',
  'machine',
  'notes',
  'inspectorName',
  'companyName',
  'referenceMeter',
  'deviceModel',
  'osVersion',
  'appVersion',
];

/** A session script with `createText(field)` in every text field, and in the note of a mark. */
export function createTextScript(createText: (field: string) => string): SessionScript {
  return {
    ...Object.fromEntries(TEXT_FIELDS.map((field) => [field, createText(field)])),
    marks: [{ startT: 5, note: createText('mark') }],
  };
}
