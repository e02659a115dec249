/** The 41 counties and Bucharest. */

export interface CountyFacts {
  /** ISO 3166-2, without its prefix. */
  code: string;
  name: string;
  /** GeoNames' first-level code. */
  admin1: string;
  seat: string;
}

export const COUNTIES: CountyFacts[] = [
  { code: 'AB', name: 'Alba', admin1: '01', seat: 'Alba Iulia' },
  { code: 'AR', name: 'Arad', admin1: '02', seat: 'Arad' },
  { code: 'AG', name: 'Argeș', admin1: '03', seat: 'Pitești' },
  { code: 'BC', name: 'Bacău', admin1: '04', seat: 'Bacău' },
  { code: 'BH', name: 'Bihor', admin1: '05', seat: 'Oradea' },
  { code: 'BN', name: 'Bistrița-Năsăud', admin1: '06', seat: 'Bistrița' },
  { code: 'BT', name: 'Botoșani', admin1: '07', seat: 'Botoșani' },
  { code: 'BV', name: 'Brașov', admin1: '09', seat: 'Brașov' },
  { code: 'BR', name: 'Brăila', admin1: '08', seat: 'Brăila' },
  { code: 'B', name: 'București', admin1: '10', seat: 'București' },
  { code: 'BZ', name: 'Buzău', admin1: '11', seat: 'Buzău' },
  { code: 'CS', name: 'Caraș-Severin', admin1: '12', seat: 'Reșița' },
  { code: 'CL', name: 'Călărași', admin1: '41', seat: 'Călărași' },
  { code: 'CJ', name: 'Cluj', admin1: '13', seat: 'Cluj-Napoca' },
  { code: 'CT', name: 'Constanța', admin1: '14', seat: 'Constanța' },
  { code: 'CV', name: 'Covasna', admin1: '15', seat: 'Sfântu Gheorghe' },
  { code: 'DB', name: 'Dâmbovița', admin1: '16', seat: 'Târgoviște' },
  { code: 'DJ', name: 'Dolj', admin1: '17', seat: 'Craiova' },
  { code: 'GL', name: 'Galați', admin1: '18', seat: 'Galați' },
  { code: 'GR', name: 'Giurgiu', admin1: '42', seat: 'Giurgiu' },
  { code: 'GJ', name: 'Gorj', admin1: '19', seat: 'Târgu Jiu' },
  { code: 'HR', name: 'Harghita', admin1: '20', seat: 'Miercurea Ciuc' },
  { code: 'HD', name: 'Hunedoara', admin1: '21', seat: 'Deva' },
  { code: 'IL', name: 'Ialomița', admin1: '22', seat: 'Slobozia' },
  { code: 'IS', name: 'Iași', admin1: '23', seat: 'Iași' },
  // Ilfov is run from Bucharest, outside the county, so its former seat stands in.
  { code: 'IF', name: 'Ilfov', admin1: '43', seat: 'Buftea' },
  { code: 'MM', name: 'Maramureș', admin1: '25', seat: 'Baia Mare' },
  { code: 'MH', name: 'Mehedinți', admin1: '26', seat: 'Drobeta-Turnu Severin' },
  { code: 'MS', name: 'Mureș', admin1: '27', seat: 'Târgu Mureș' },
  { code: 'NT', name: 'Neamț', admin1: '28', seat: 'Piatra-Neamț' },
  { code: 'OT', name: 'Olt', admin1: '29', seat: 'Slatina' },
  { code: 'PH', name: 'Prahova', admin1: '30', seat: 'Ploiești' },
  { code: 'SM', name: 'Satu Mare', admin1: '32', seat: 'Satu Mare' },
  { code: 'SJ', name: 'Sălaj', admin1: '31', seat: 'Zalău' },
  { code: 'SB', name: 'Sibiu', admin1: '33', seat: 'Sibiu' },
  { code: 'SV', name: 'Suceava', admin1: '34', seat: 'Suceava' },
  { code: 'TR', name: 'Teleorman', admin1: '35', seat: 'Alexandria' },
  { code: 'TM', name: 'Timiș', admin1: '36', seat: 'Timișoara' },
  { code: 'TL', name: 'Tulcea', admin1: '37', seat: 'Tulcea' },
  { code: 'VS', name: 'Vaslui', admin1: '38', seat: 'Vaslui' },
  { code: 'VL', name: 'Vâlcea', admin1: '39', seat: 'Râmnicu Vâlcea' },
  { code: 'VN', name: 'Vrancea', admin1: '40', seat: 'Focșani' },
];
