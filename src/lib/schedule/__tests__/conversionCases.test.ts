import { execFileSync } from 'node:child_process';

import fixture from '@test/fixtures/conversion-cases.json';

describe.each(['UTC', 'America/Los_Angeles', 'Pacific/Kiritimati', 'Australia/Lord_Howe'])(
  'conversion cases with TZ=%s',
  (hostZone) => {
    let output;

    beforeAll(() => {
      const command = ['--import', 'tsx', 'test/printConversionResults.ts'];
      const env = { ...process.env, TZ: hostZone };
      output = JSON.parse(execFileSync(process.execPath, command, { env, encoding: 'utf8' }));
    });

    it('runs in that host zone', () => {
      expect(output.hostZone).toBe(hostZone);
    });

    it.each(fixture.cases.map((conversionCase, index) => ({ ...conversionCase, index })))(
      '$name',
      ({ index, baseDate, expected }) => {
        const { shift, freeWindows, status } = output.results[index];
        expect(freeWindows).toEqual(expected.freeWindows);
        expect(status).toBe(expected.status);
        if (expected.shift === null) {
          expect(shift).toBeNull();
          return;
        }
        const { requiresDstNote, ...expectedFields } = expected.shift;
        expect(shift).toMatchObject({
          ...expectedFields,
          ...(requiresDstNote && { dstNote: expect.any(String) }),
          baseDate,
          startUtc: new Date(expectedFields.localStart).toISOString(),
          endUtc: new Date(expectedFields.localEnd).toISOString(),
        });
      },
    );
  },
);
