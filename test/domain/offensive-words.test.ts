import { hasOffensiveWord } from '@racord/domain/offensive-words';
import { allCounties, allPlaces } from '@racord/domain/places/register';
import { profileChanges } from '@racord/domain/schemas/accounts';
import { acceptInput, applicationInput } from '@racord/domain/schemas/applications';
import { companyNameOf, installerFields } from '@racord/domain/schemas/installers';
import { requestFields } from '@racord/domain/schemas/requests';
import { reviewInput } from '@racord/domain/schemas/reviews';
import { expect, test } from 'vitest';

const TRADE_WORDS = `
  robinet racord mufă niplu cot teu curbă curbe reducție olandez ștuț sifon pisoar bideu vas WC fosă
  septică fecale dejecții vidanjă desfundare puț pompă hidrofor puffer boiler calorifer șpiț
  pulbere pulverizator pulsator impuls manipulare populație copulă cupla înmuiere muiere muiat coajă
  cuie curent cur. fag parchet în spic cum slut sugere aspirație sculă gaură filet mamă tată
  cânepă pastă garnitură baterie piuliță pilă șaibă tablou siguranță fuzibil priză fotovoltaic făcut
  stopcock cock ballcock petcock nipple screw screwed male female coupling ball valve shaft flange
  bastard file prick punch butt weld caulk cum shut shutoff sheet assembly brass bypass glass retarder
  fire-retardant spigot snigger Scunthorpe Niger hoe flush faucet duct shift swank cesspit
  heating curve FUT035`;

test('no bundled place and no word of the trade is refused', () => {
  const names = [...allCounties(), ...allPlaces()].map(({ name }) => name);
  expect(names.length).toBeGreaterThan(3000);
  expect([...names, ...TRADE_WORDS.split(/\s+/)].filter(hasOffensiveWord)).toEqual([]);
});

test.each([
  'Ce pula mea',
  'MUIE!',
  'futu-ți',
  'lucrare de căcat',
  'lucrare de cacat',
  'o târfă',
  'o tîrfă',
  'bozgorule',
  'puuuula',
  'pu\u200bla',
  'ｆｕｃｋ',
  'Ion_muist',
  'a fucking mess',
  'total\nbullshit.',
])('%j is refused', (text) => expect(hasOffensiveWord(text)).toBe(true));

test.each([
  [['displayName'], profileChanges],
  [['displayName', 'description'], installerFields],
  [['companyName'], { shape: { companyName: companyNameOf('company') } }],
  [['title', 'description', 'address', 'locality', 'contactName'], requestFields],
  [['message'], applicationInput],
  [['address'], acceptInput],
  [['comment'], reviewInput],
])('the filter is on %j', (fields, schema) => {
  for (const field of fields)
    expect(schema.shape[field].safeParse('Ce căcat').error.issues).toMatchObject([
      { message: 'offensive' },
    ]);
});
