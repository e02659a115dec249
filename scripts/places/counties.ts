/** The 41 counties and Bucharest. */

export interface CountyFacts {
  /** ISO 3166-2, without its prefix. */
  code: string;
  name: string;
  /** GeoNames' first-level code. */
  admin1: string;
  /** Given only where it is not the largest town. */
  seat?: string;
}

export const COUNTIES: CountyFacts[] = [
  { code: 'AB', name: 'Alba', admin1: '01' },
  { code: 'AR', name: 'Arad', admin1: '02' },
  { code: 'AG', name: 'Argeș', admin1: '03' },
  { code: 'BC', name: 'Bacău', admin1: '04' },
  { code: 'BH', name: 'Bihor', admin1: '05' },
  { code: 'BN', name: 'Bistrița-Năsăud', admin1: '06' },
  { code: 'BT', name: 'Botoșani', admin1: '07' },
  { code: 'BV', name: 'Brașov', admin1: '09' },
  { code: 'BR', name: 'Brăila', admin1: '08' },
  { code: 'B', name: 'București', admin1: '10' },
  { code: 'BZ', name: 'Buzău', admin1: '11' },
  { code: 'CS', name: 'Caraș-Severin', admin1: '12' },
  { code: 'CL', name: 'Călărași', admin1: '41' },
  { code: 'CJ', name: 'Cluj', admin1: '13' },
  { code: 'CT', name: 'Constanța', admin1: '14' },
  { code: 'CV', name: 'Covasna', admin1: '15' },
  { code: 'DB', name: 'Dâmbovița', admin1: '16' },
  { code: 'DJ', name: 'Dolj', admin1: '17' },
  { code: 'GL', name: 'Galați', admin1: '18' },
  { code: 'GR', name: 'Giurgiu', admin1: '42' },
  { code: 'GJ', name: 'Gorj', admin1: '19' },
  { code: 'HR', name: 'Harghita', admin1: '20' },
  { code: 'HD', name: 'Hunedoara', admin1: '21' },
  { code: 'IL', name: 'Ialomița', admin1: '22' },
  { code: 'IS', name: 'Iași', admin1: '23' },
  // Ilfov is run from Bucharest, outside the county, so its former seat stands in.
  { code: 'IF', name: 'Ilfov', admin1: '43', seat: 'Buftea' },
  { code: 'MM', name: 'Maramureș', admin1: '25' },
  { code: 'MH', name: 'Mehedinți', admin1: '26' },
  { code: 'MS', name: 'Mureș', admin1: '27' },
  { code: 'NT', name: 'Neamț', admin1: '28' },
  { code: 'OT', name: 'Olt', admin1: '29' },
  { code: 'PH', name: 'Prahova', admin1: '30' },
  { code: 'SM', name: 'Satu Mare', admin1: '32' },
  { code: 'SJ', name: 'Sălaj', admin1: '31' },
  { code: 'SB', name: 'Sibiu', admin1: '33' },
  { code: 'SV', name: 'Suceava', admin1: '34' },
  { code: 'TR', name: 'Teleorman', admin1: '35' },
  { code: 'TM', name: 'Timiș', admin1: '36' },
  { code: 'TL', name: 'Tulcea', admin1: '37' },
  { code: 'VS', name: 'Vaslui', admin1: '38' },
  { code: 'VL', name: 'Vâlcea', admin1: '39' },
  { code: 'VN', name: 'Vrancea', admin1: '40' },
];
