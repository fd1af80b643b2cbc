import * as fc from 'fast-check';

import { listMissedQueries } from '../../../../bench/search/relevance';
import sampleCases from '../../../../test/fixtures/search-cases.json';
import regressionCases from '../../../../test/fixtures/search-regression-cases.json';
import { searchGazetteer } from '..';

function listLabels(query: string) {
  return searchGazetteer(query).map(
    (entry) => `${entry.name}, ${entry.region}, ${entry.countryCode}`,
  );
}

describe('labelled queries', () => {
  it('ranks the expected place first for every sample case', () => {
    expect(listMissedQueries(searchGazetteer, sampleCases.cases, 1)).toEqual([]);
  });

  it.each([
    [1, 0.02],
    [3, 0.006],
  ])(
    'misses in its first %i results at most %d of the regression cases',
    (resultCount, maxMissRate) => {
      const { cases } = regressionCases;
      expect(
        listMissedQueries(searchGazetteer, cases, resultCount).length / cases.length,
      ).toBeLessThanOrEqual(maxMissRate);
    },
  );
});

describe('ranking', () => {
  it.each([
    ['new york city', 'New York, New York, US'],
    ['Lisboa', 'Lisbon, Lisbon, PT'],
    ['cape town', 'Cape Town, Western Cape, ZA'],
    ['Hanoi', 'Hanoi, Hanoi, VN'],
    ['Bali', 'Bali, Bali, ID'],
    ['Rishikesh', 'Rishikesh, Uttarakhand, IN'],
    ['Saint Moritz', 'St. Moritz, Grisons, CH'],
    ['Ko Lipe', 'Koh Lipe, Satun, TH'],
    ['Victoria', 'Victoria, British Columbia, CA'],
    ['Georgia USA', 'Atlanta, Georgia, US'],
    ['Leon Nicaragua', 'León, León, NI'],
    ['Portlnd Maine', 'Portland, Maine, US'],
    ['Lagos Portgual', 'Lagos, Faro, PT'],
    ['downtown Austin', 'Austin, Texas, US'],
    ['Cincinatti', 'Cincinnati, Ohio, US'],
    ['kopenhag', 'Copenhagen, Capital Region, DK'],
  ])('ranks first for "%s": %s', (query, expectedLabel) => {
    expect(listLabels(query)[0]).toBe(expectedLabel);
  });

  it.each(['Paris', 'Berlin', 'Mexico City', 'Dubai', 'Hong Kong', 'Budapest'])(
    'ranks %s above its districts',
    (name) => {
      expect(searchGazetteer(name)[0].name).toBe(name);
      expect(searchGazetteer(name.slice(0, -1))[0].name).toBe(name);
    },
  );

  it.each(['sa', 'san', 'santa cruz', 'san jose'])(
    'returns 20 distinct results for "%s"',
    (query) => {
      const labels = listLabels(query);
      expect(labels).toHaveLength(20);
      expect(new Set(labels).size).toBe(20);
    },
  );

  it('omits matches that are far weaker than the best', () => {
    expect(listLabels('Chiang Mai')).toEqual(['Chiang Mai, Chiang Mai, TH']);
  });

  it('lists no correction beside a confident match', () => {
    expect(listLabels('Paris, Texas')).toEqual(['Paris, Texas, US']);
  });
});

describe('input', () => {
  it.each([
    ['  SÃO   PAULO ', 'sao paulo'],
    ['Sa\u0303o\u00a0Paulo', 'sao paulo'],
    ['Ｐａｒｉｓ，\u3000Ｔｅｘａｓ', 'paris texas'],
    ['Paris (Texas)!', 'paris texas'],
    ['St. John’s', 'st johns'],
    ['İSTANBUL', 'istanbul'],
    ['GIEẞEN', 'giessen'],
    ['\u200eLisbon 🇵🇹\n', 'lisbon'],
    ['МОСКВА', 'москва'],
  ])('treats %j as "%s"', (typedQuery, cleanQuery) => {
    expect(searchGazetteer(cleanQuery)).not.toEqual([]);
    expect(searchGazetteer(typedQuery)).toEqual(searchGazetteer(cleanQuery));
  });

  it.each(['', ' ', 'a', '🌴🌴', '.*', '([\\', '!!', '\ud83c', 'qzxqzxqzx', 'not a real place'])(
    'returns nothing for %j',
    (query) => {
      expect(searchGazetteer(query)).toEqual([]);
    },
  );

  it.each(['x', 'san ', '東'])('returns nothing for 10,000 repetitions of %j', (text) => {
    expect(searchGazetteer(text.repeat(10_000))).toEqual([]);
  });

  it('returns at most 20 distinct results for any text', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (query) => {
        const labels = listLabels(query);
        expect(labels).toEqual([...new Set(labels)].slice(0, 20));
      }),
    );
  });
});
