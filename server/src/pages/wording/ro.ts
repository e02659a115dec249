import { LIMITS } from '@racord/domain/limits';

export const ro = {
  home: {
    title: 'Găsește un instalator aproape de tine',
    lead: 'Racord este aplicația gratuită cu care îl suni pe cel mai apropiat instalator sau îi anunți dintr-odată pe cei din zona ta, oriunde în România.',
    how: 'Cum funcționează',
    steps: [
      {
        heading: 'Descrie lucrarea',
        body: 'Câteva cuvinte, fotografii și când poate veni cineva.',
      },
      {
        heading: 'Primești oferte',
        body: `Îi anunțăm pe cei mai apropiați ${LIMITS.alertedInstallers} de instalatori potriviți.`,
      },
      {
        heading: 'Alegi și suni',
        body: 'Compari prețuri și recenzii. Doar cel ales îți vede adresa.',
      },
    ],
    installers: 'Ești instalator?',
    invitation:
      'Fă-ți un profil în aplicație, ca persoană fizică sau firmă. Alegi ce lucrări faci, zona și programul, iar cererile din apropiere ajung la tine. Fără abonament și fără comision.',
  },
  stores: {
    apple: 'Descarcă din App Store',
    google: 'Descarcă din Google Play',
    search: 'Caută Racord în App Store sau în Google Play.',
  },
  open: {
    title: 'Deschide în Racord',
    hint: 'Dacă aplicația nu se deschide singură, intră pe această pagină de pe telefonul cu Racord și apasă butonul.',
    noApp: 'Nu ai aplicația?',
    getIt: 'Instaleaz-o și intră în cont cu adresa la care ai primit e-mailul.',
  },
  unsubscribe: {
    title: 'Oprește alertele pe e-mail',
    warning: 'Cât timp aplicația este închisă, nu vei mai afla de cereri sau de oferte noi.',
    done: 'Alertele pe e-mail sunt oprite',
    undo: 'Le poți porni din nou în aplicație, din Cont.',
  },
  support: {
    title: 'Ajutor',
    contact: 'Scrie-ne',
    operator: (name: string): string => `Racord este oferit de ${name}. Ne găsești la:`,
    questions: 'Întrebări frecvente',
  },
  report: {
    title: 'Raportează un conținut',
    intro:
      'Oricine ne poate semnala un conținut ilegal sau care încalcă termenii, și fără cont. Cel raportat nu află cine ești. Dacă cineva este în pericol, sună la 112.',
    location: 'Unde se află',
    locationHint: 'Un link sau, de exemplu, numele și localitatea instalatorului.',
    reason: 'Motivul',
    choose: 'Alege un motiv',
    details: 'Ce nu este în regulă și de ce',
    name: 'Numele tău (opțional)',
    email: 'E-mailul tău (opțional)',
    emailHint: 'Fără el nu îți putem spune ce am decis.',
    goodFaith: 'Declar cu bună-credință că informațiile sunt corecte și complete.',
    limit: 'Primim cel mult 20 de sesizări pe zi din aceeași rețea.',
    submit: 'Trimite sesizarea',
    done: 'Am primit sesizarea',
    next: 'O citește un om, de regulă în 24 de ore. Dacă ai lăsat un e-mail, îți scriem ce am decis.',
  },
  deletion: {
    title: 'Șterge-ți contul Racord',
    intro: 'Îți poți șterge contul în aplicație, din Cont, sau aici, cu un cod primit pe e-mail.',
    whatGoes: 'Ce se șterge și ce rămâne',
    email: 'E-mailul contului',
    sendCode: 'Trimite codul',
    sent: (email: string): string =>
      `Dacă ${email} are un cont, caută acolo cel mai recent cod, inclusiv în Spam. Un cod este valabil ${LIMITS.codeMinutes} minute și trimitem cel mult ${LIMITS.codesPerDay} în 24 de ore.`,
    code: 'Codul de șase cifre',
    final: 'Ștergerea este definitivă.',
    submit: 'Șterge contul',
    restart: 'Cere alt cod',
    done: 'Contul a fost șters',
    next: 'Poți dezinstala aplicația. Dacă te răzgândești, îți poți face oricând un cont nou.',
  },
  reset: {
    title: 'Alege o parolă nouă',
    password: 'Parola nouă',
    rule: `Cel puțin ${LIMITS.password.min} caractere.`,
    submit: 'Salvează parola',
    done: 'Parola a fost schimbată',
    next: 'Deschide Racord și intră în cont cu parola nouă.',
  },
  phoneProof: {
    why: 'Acest cont are o cerere, dar adresa lui de e-mail nu a fost confirmată niciodată. Ca să știm că este al tău, scrie numărul de telefon din cerere sau din cont.',
    label: 'Telefonul din cerere',
  },
  release: {
    title: 'Nu este contul tău?',
    text: 'Probabil cineva ți-a scris adresa din greșeală. O poți scoate din contul acela, ca să îți faci unul al tău.',
    submit: 'Eliberează adresa mea',
    done: 'Adresa ta este liberă',
    next: 'Nu mai primești e-mailuri pentru acel cont. Îți poți face acum un cont în aplicație.',
  },
  problems: {
    invalid: 'Valoarea nu este validă.',
    required: 'Completează acest câmp.',
    too_long: 'Textul este prea lung.',
    invalid_email: 'Scrie o adresă de forma nume@exemplu.ro.',
    password_length: `Parola trebuie să aibă între ${LIMITS.password.min} și ${LIMITS.password.max} de caractere.`,
    invalid_code: 'Codul are șase cifre.',
    wrong_code: 'Codul este greșit sau a expirat.',
    invalid_phone: 'Scrie un singur număr de telefon, întreg.',
    wrong_phone: 'Nu acesta este numărul din cerere.',
  },
  refusals: {
    tooOften: 'Prea multe încercări. Revino mai târziu, cel mult peste 24 de ore.',
    unavailable: 'Serviciul nu este disponibil acum. Reîncearcă în câteva clipe.',
  },
};
