/** Other names that lead to a town, by the town's own. docs/places.md lists their sources. */

import type { Place } from './register';

/** By county code, since two towns can share a name. */
const HUNGARIAN_NAMES: Partial<Record<string, Partial<Record<string, string>>>> = {
  AB: { 'Alba Iulia': 'Gyulafehérvár', Aiud: 'Nagyenyed' },
  BH: {
    Oradea: 'Nagyvárad',
    Salonta: 'Nagyszalonta',
    Marghita: 'Margitta',
    Săcueni: 'Székelyhíd',
    'Valea lui Mihai': 'Érmihályfalva',
  },
  BV: { Brașov: 'Brassó', Săcele: 'Négyfalu', Rupea: 'Kőhalom' },
  CJ: {
    'Cluj-Napoca': 'Kolozsvár',
    Turda: 'Torda',
    Dej: 'Dés',
    Gherla: 'Szamosújvár',
    Huedin: 'Bánffyhunyad',
  },
  CV: {
    'Sfântu Gheorghe': 'Sepsiszentgyörgy',
    'Târgu Secuiesc': 'Kézdivásárhely',
    Covasna: 'Kovászna',
    Baraolt: 'Barót',
  },
  HR: {
    'Miercurea Ciuc': 'Csíkszereda',
    'Odorheiu Secuiesc': 'Székelyudvarhely',
    Gheorgheni: 'Gyergyószentmiklós',
    'Cristuru Secuiesc': 'Székelykeresztúr',
    Toplița: 'Maroshévíz',
    Vlăhița: 'Szentegyháza',
    Bălan: 'Balánbánya',
    Borsec: 'Borszék',
    'Băile Tușnad': 'Tusnádfürdő',
  },
  MM: {
    'Baia Mare': 'Nagybánya',
    'Sighetu Marmației': 'Máramarossziget',
    'Baia Sprie': 'Felsőbánya',
  },
  MS: {
    'Târgu Mureș': 'Marosvásárhely',
    Reghin: 'Szászrégen',
    Sighișoara: 'Segesvár',
    Târnăveni: 'Dicsőszentmárton',
    Sovata: 'Szováta',
    Luduș: 'Marosludas',
    'Miercurea Nirajului': 'Nyárádszereda',
    'Sângeorgiu de Pădure': 'Erdőszentgyörgy',
    Iernut: 'Radnót',
    Sărmașu: 'Nagysármás',
    'Sângeorgiu de Mureș': 'Marosszentgyörgy',
  },
  SJ: {
    Zalău: 'Zilah',
    'Șimleu Silvaniei': 'Szilágysomlyó',
    'Cehu Silvaniei': 'Szilágycseh',
    Jibou: 'Zsibó',
  },
  SM: { 'Satu Mare': 'Szatmárnémeti', Carei: 'Nagykároly', Livada: 'Sárköz', Ardud: 'Erdőd' },
  TM: { Timișoara: 'Temesvár', Lugoj: 'Lugos' },
};

const NEIGHBOURHOODS: Partial<Record<string, string>> = {
  București: `
    13 Septembrie, Apărătorii Patriei, Aviatorilor, Aviației, Balta Albă, Băneasa, Berceni,
    Bucureștii Noi, Colentina, Cotroceni, Crângași, Dămăroaia, Domenii, Dorobanți, Dristor,
    Drumul Taberei, Dudești, Ferentari, Floreasca, Fundeni, Ghencea, Giulești, Giurgiului,
    Grivița, Herăstrău, Iancului, Militari, Moșilor, Obor, Olteniței, Pajura, Pantelimon,
    Pipera, Primăverii, Rahova, Străulești, Tei, Timpuri Noi, Tineretului, Titan,
    Vatra Luminoasă, Văcărești, Vitan`,
  Brașov: `
    Astra, Bartolomeu, Craiter, Florilor, Noua, Răcădău, Stupini, Șchei, Tractorul,
    Valea Cetății`,
  'Cluj-Napoca': `
    Andrei Mureșanu, Bulgaria, Bună Ziua, Dâmbul Rotund, Gheorgheni, Grigorescu, Gruia, Iris,
    Între Lacuri, Mănăștur, Mărăști, Someșeni, Zorilor`,
  Constanța: `
    Abator, Coiciu, Inel I, Inel II, Km 4-5, Medeea, Palas, Poarta 6, Tomis Nord, Viile Noi`,
  Craiova: `
    Bariera Vâlcii, Brazda lui Novac, Craiovița Nouă, Lăpuș, Rovine, Valea Roșie`,
  Iași: `
    Alexandru cel Bun, Bucium, Bularga, Canta, Copou, CUG, Dacia, Frumoasa, Galata,
    Mircea cel Bătrân, Moara de Vânt, Nicolina, Păcurari, Podu Roș, Sărărie, Socola, Tătărași,
    Tudor Vladimirescu, Țicău`,
  Timișoara: `
    Cetate, Ciarda Roșie, Elisabetin, Fabric, Fratelia, Freidorf, Ghiroda Nouă, Iosefin, Mehala,
    Plopi`,
};

export function hungarianName({ countyCode, name }: Place): string | undefined {
  return HUNGARIAN_NAMES[countyCode]?.[name];
}

/** Only county seats have any listed. */
export function neighbourhoodsOf(seat: Place): string[] {
  return NEIGHBOURHOODS[seat.name]?.split(',').map((name) => name.trim()) ?? [];
}
