import { dangerIn } from '@racord/domain/danger';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

/** Model-labelled phrasings. */
const PHRASINGS = {
  gas: [
    'Miroase a gaz în bucătărie',
    'miros puternic de gaze pe casa scării',
    'Se simte un miros ciudat, parcă miroase a gaz',
    'miroase foarte tare în baie a gaz',
    'pute a gaz lângă aragaz',
    'se simte gaz lângă contor',
    'Scurgere de gaz la centrală',
    'scăpări de gaze',
    'cred că pierde gaz robinetul',
    'țeava de gaz e fisurată',
    'am găurit țeava de gaz',
    'Sună detectorul de gaz',
    'senzorul de gaz s-a declanșat azi-noapte',
    'miroase a butelie',
    'centrala nu pornește și miroase a gaz',
    'centrala nu merge miroase a gaz',
    'Nu știu dacă miroase a gaz',
    'nu iese fum, dar miroase a gaz',
    'Revizie centrală pe gaz. Miroase a gaz de ieri',
    'Miroase ciudat, cred că e gaz',
    'miros puternic, de gaz',
    'nu am gaz miroase a gaz',
    'Centrala pe gaz miroase urât',
    'senzorul de scurgeri de gaz sună',
    'It smells of gas',
    'It smells weird, like gas',
    'Gas boiler smells',
    'I can smell gas near the hob',
    'strong gas smell in the hallway',
    'Gas leak',
    'the gas pipe is leaking',
    'a leak in the gas pipe',
    'smells like gas boiler is off',
    'the gas boiler is leaking gas',
    'boiler not working smells of gas',
    'No hot water and a smell of gas',
    'the gas alarm keeps beeping',
  ],
  monoxide: [
    'Cred că e monoxid de carbon în casă',
    'detectorul de monoxid de carbon sună',
    'am montat un detector de monoxid și sună întruna',
    'alarma de CO piuie',
    'Carbon monoxide alarm',
    'The CO alarm went off',
    'worried about carbon monoxide from the gas boiler',
  ],
  smoke: [
    'Iese fum din tabloul electric',
    'centrala pe gaz scoate fum',
    'priza fumegă',
    'miroase a ars la siguranțe',
    'miros de plastic topit',
    'a luat foc prelungitorul',
    'coșul de fum e înfundat și intră fum în casă',
    'sună alarma de fum',
    'incendiu la tablou',
    'Arde tabloul electric',
    'S-a topit priza',
    'Smoke from the fuse box',
    'the socket is smoking and sparking',
    'burning smell from the boiler',
    'the smoke alarm is going off',
  ],
  sparks: [
    'Priza face scântei',
    'ies scîntei din întrerupător',
    'tabloul scânteiază',
    'Priza face scurt și scoate flamă',
    'nu e fum, doar scântei',
    'curge apă peste priză și sar scântei',
    'The socket sparks when I plug in',
    'no smoke but sparks',
  ],
  leak: [
    'Țeavă spartă în baie',
    's-a spart o țeavă',
    'Curge apă sub chiuvetă',
    'robinetul picură',
    'îl inund pe vecin',
    'centrala pe gaz pierde apă',
    'curge apă din centrala pe gaz',
    'centrala gaz curge apa',
    'Burst pipe',
    'the kitchen is flooded',
    'My gas boiler is leaking water',
    'No smell of gas, just a leak under the sink',
  ],
  none: [
    '',
    'Revizie centrală pe gaz',
    'Verificare instalație de gaze',
    'Montaj detector de gaz și electrovalvă',
    'Montare detector de monoxid de carbon',
    'Montaj senzori de fum',
    'Curățare coș de fum',
    'Branșament de gaz',
    'Nu miroase a gaz',
    'nu se simte niciun miros de gaz',
    'fără fum sau scântei',
    'nu iese fum și nici scântei',
    'aragazul nu mai face scânteie',
    'Scurgere înfundată, miroase urât',
    'nu curge apă caldă',
    'apa curge foarte slab',
    'Lucrare în comuna Scânteia',
    'Irigații pentru gazon, miroase a iarbă',
    'parfum de la aerul condiționat',
    'Centrala gaz pierde presiune',
    'Montaj senzor scurgeri de gaz',
    'Verificare hidranți de incendiu',
    'centrala pe gaz nu miroase',
    'nu miroase, e doar revizia la gaz',
    'nu arde becul',
    'Service my gas boiler',
    'Fit a gas leak detector',
    'Annual gas safety check',
    'Install a smoke detector and a carbon monoxide alarm',
    'There is no smell of gas',
    'It doesn’t smell of gas',
    "I can't smell any gas",
    'no gas leak',
    'no smoke or sparks',
    'the spark igniter is worn',
    'fit two flood lights',
    'the tap is not leaking',
  ],
};

const rows = Object.entries(PHRASINGS).flatMap(([danger, texts]) =>
  texts.map((text) => [text, danger]),
);

test.each(rows)('"%s" is %s, in capitals and without accents too', (text, danger) => {
  const plain = text.normalize('NFD').replace(/\p{M}/gu, '');
  const cedillas = text.replaceAll('ș', 'ş').replaceAll('ț', 'ţ');
  for (const typed of [text, plain, cedillas, text.toUpperCase()])
    expect(dangerIn(typed) ?? 'none').toBe(danger);
});

test('no other sentence hides a smell of gas', () => {
  const anySentence = fc.constantFrom(...rows.map(([text]) => text));
  fc.assert(
    fc.property(anySentence, fc.constantFrom(...PHRASINGS.gas), anySentence, (...sentences) => {
      expect(dangerIn(sentences.join('. '))).toBe('gas');
    }),
  );
});
