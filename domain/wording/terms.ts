/** The terms of use. Keep them true to the code, and raise the version when their meaning changes. */
import type { InEachLanguage, LegalDocument } from './document';

export const TERMS_VERSION = 1;

export const hasAcceptedTerms = ({ termsVersion }: { termsVersion: number | null }): boolean =>
  (termsVersion ?? 0) >= TERMS_VERSION;

export const TERMS: InEachLanguage<LegalDocument> = {
  ro: {
    title: 'Termeni de utilizare',
    operatorSection: ({ name, contact }) => ({
      heading: 'Cine oferă serviciul',
      body: `Racord este oferit de ${name}. Ne poți scrie, în română sau în engleză, la ${contact}. Aceasta este versiunea ${TERMS_VERSION} a termenilor; îi accepți când îți faci cont.`,
    }),
    sections: [
      {
        heading: 'Ce este Racord',
        body: 'Racord îi pune în legătură pe cei care au nevoie de un instalator cu instalatorii din apropiere. Este gratuit. Lucrarea, prețul, plata și garanția le stabiliți între voi: Racord nu este parte în înțelegere și nu încasează bani. Nu este un serviciu de urgență; dacă ești în pericol, sună la 112.',
      },
      {
        heading: 'Nu verificăm autorizații',
        body: 'Instalatorii își scriu singuri profilul. Racord nu le verifică identitatea, autorizațiile, calificarea sau asigurarea. Pentru lucrări la gaze, centrale termice sau instalații electrice, cere autorizația ANRE sau ISCIR înainte de începerea lucrării.',
      },
      {
        heading: 'Contul tău',
        body: 'Trebuie să ai cel puțin 18 ani. Folosește numele, e-mailul și telefonul tău și nu da nimănui parola. Răspunzi de ce publici și ne permiți să le arătăm celorlalți utilizatori acel conținut. Ca instalator, răspunzi de autorizațiile și de taxele pe care le cere legea. Îți poți șterge oricând contul.',
      },
      {
        heading: 'Ce nu este permis',
        body: [
          'Nu tolerăm:',
          '• spam sau reclamă fără legătură cu o lucrare;',
          '• înșelăciuni, inclusiv profiluri, cereri sau recenzii false și mai multe conturi cu același rol;',
          '• jigniri, obscenități, ură, hărțuire sau amenințări;',
          '• conținut sau servicii ilegale;',
          '• datele personale sau fotografiile altcuiva, fără acordul său.',
        ].join('\n'),
      },
      {
        heading: 'Cum sunt ordonate rezultatele',
        body: 'Căutarea îi arată întâi pe instalatorii cei mai apropiați. Ordonarea după note ține cont de medie, apoi de numărul de recenzii, iar în clasament intră doar cei cu cel puțin 3 recenzii. Despre o cerere sunt anunțați cei mai apropiați 20 de instalatori activi care au categoria ei și lucrează în acea zonă. Un profil nu mai este afișat după 60 de zile în care aplicația nu a fost folosită, sau după 14 dacă e-mailurile noastre nu pot ajunge la titular; reapare la următoarea folosire. Nimeni nu poate plăti pentru un loc mai bun.',
      },
      {
        heading: 'De unde vin recenziile',
        body: 'O recenzie poate fi scrisă o singură dată, doar de clientul care a acceptat oferta instalatorului în Racord și a marcat lucrarea ca finalizată. Nu verificăm la fața locului dacă lucrarea a avut loc. Publicăm și recenziile bune, și pe cele rele, și le eliminăm doar pe cele care încalcă acești termeni.',
      },
      {
        heading: 'Sesizări, blocare și măsuri',
        body: 'Poți raporta o cerere, o ofertă, un profil sau o recenzie, din aplicație sau, fără cont, de pe pagina de ajutor, și îi poți bloca autorul. Un filtru automat refuză cuvintele vulgare. Sesizările sunt citite de un om, de regulă în 24 de ore. Putem elimina conținutul sau suspenda contul care încalcă termenii, și îți spunem de ce. Poți contesta decizia scriindu-ne sau în instanță.',
      },
      {
        heading: 'Răspundere și modificări',
        body: 'Nu putem garanta că serviciul merge fără întrerupere, că primești oferte sau că o lucrare este bine făcută. Drepturile tale de consumator rămân neatinse, iar pentru ele te poți adresa ANPC. Se aplică legea română. Când termenii se schimbă, îți arătăm noua versiune în aplicație.',
      },
    ],
  },
  en: {
    title: 'Terms of use',
    operatorSection: ({ name, contact }) => ({
      heading: 'Who provides the service',
      body: `Racord is provided by ${name}. You can write to us, in Romanian or English, at ${contact}. This is version ${TERMS_VERSION} of the terms; you accept them when you create an account.`,
    }),
    sections: [
      {
        heading: 'What Racord is',
        body: 'Racord puts people who need an installer in touch with installers nearby. It is free. You agree on the job, price, payment and warranty between yourselves: Racord is no party to that and takes no money. It is not an emergency service; if you are in danger, call 112.',
      },
      {
        heading: 'We check no licences',
        body: 'Installers write their own profiles. Racord does not check their identity, licences, training or insurance. For work on gas, boilers or wiring, ask to see the ANRE or ISCIR licence before the job starts.',
      },
      {
        heading: 'Your account',
        body: 'You must be at least 18. Use your own name, e-mail and phone, and give your password to nobody. You answer for what you publish, and allow us to show it to other users. As an installer, you answer for the licences and taxes that the law requires. You can delete your account at any time.',
      },
      {
        heading: 'What is not allowed',
        body: [
          'We do not tolerate:',
          '• spam, or advertising that has nothing to do with a job;',
          '• fraud, including fake profiles, requests or reviews, and several accounts in one role;',
          '• insults, obscenity, hate, harassment or threats;',
          '• illegal content or services;',
          '• someone else’s personal data or photos, without their consent.',
        ].join('\n'),
      },
      {
        heading: 'How results are ordered',
        body: 'Search shows the nearest installers first. Ordering by rating goes by the average, then by the number of reviews, and Top Rated lists only those with at least 3 reviews. A request alerts the nearest 20 active installers who have its category and work in its area. A profile is no longer shown after 60 days without use of the app, or after 14 if our e-mail cannot reach its owner; it returns with the next use. Nobody can pay for a better place.',
      },
      {
        heading: 'Where reviews come from',
        body: 'A review can be written once, and only by the client who accepted the installer’s offer in Racord and marked the job as completed. We do not check on site that the job took place. We publish good and bad reviews alike, and remove only those that break these terms.',
      },
      {
        heading: 'Reporting, blocking and what we do',
        body: 'You can report a request, offer, profile or review, in the app or, without an account, on the help page, and you can block its author. An automatic filter refuses obscene words. A person reads reports, as a rule within 24 hours. We may remove content or suspend an account that breaks the terms, and we tell you why. You can contest the decision by writing to us, or in court.',
      },
      {
        heading: 'Liability and changes',
        body: 'We cannot promise that the service is never down, that you get offers, or that a job is done well. Your rights as a consumer are untouched, and ANPC, Romania’s consumer authority, can help with them. Romanian law applies. When the terms change, the app shows you the new version.',
      },
    ],
  },
};
