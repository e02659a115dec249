/** The privacy notice that the app shows and the server serves. Keep it true to the code. */
import type { InEachLanguage, LegalDocument } from './document';

export const WHAT_DELETION_DOES: InEachLanguage<string> = {
  ro: 'Se șterg profilul, favoriții, ofertele, notificările, blocările și fotografiile. Cererile în curs se anulează, iar toate cererile își pierd textul, adresa, datele de contact și punctul de pe hartă. Recenziile scrise de tine rămân, fără numele tău. Conținutul raportat rămâne 12 luni de la decizie, iar o suspendare cel mult 3 ani. Copiile de siguranță păstrează datele până când sunt înlocuite.',
  en: 'This removes your profile, favourites, offers, notifications, blocks and photos. Requests under way are cancelled, and all requests lose their text, address, contact details and pin. Reviews you wrote stay, without your name. Reported content stays for 12 months after the decision, and a suspension for at most 3 years. Backups hold the data until they are replaced.',
};

export const PRIVACY_NOTICE: InEachLanguage<LegalDocument> = {
  ro: {
    title: 'Confidențialitate',
    operatorSection: ({ name, contact }) => ({
      heading: 'Cine răspunde de datele tale',
      body: `Operatorul serviciului este ${name}. Îți poți descărca datele din aplicație, din Cont. Scrie la ${contact} dacă vrei o copie, o corectură sau să te opui folosirii lor. Poți face o plângere la ANSPDCP, autoritatea pentru protecția datelor.`,
    }),
    sections: [
      {
        heading: 'Ce păstrăm',
        body: 'Ca să îți oferim serviciul, păstrăm numele, e-mailul, telefonul, limba, o amprentă (hash) a parolei, un identificator aleatoriu al aplicației instalate, când ai folosit-o ultima dată, ce versiune a termenilor ai acceptat și când, și dacă e-mailurile pot ajunge la tine. Păstrăm și ce adaugi tu: profilul, programul, perioadele de inactivitate, cererile, fotografiile, ofertele, recenziile, favoriții și blocările, precum și notificările tale și ce cereri ai deschis sau ascuns. Dacă treci într-o cerere numele și telefonul altcuiva, cere-i întâi acordul. Nu avem reclame, nu te urmărim și nu vindem date.',
      },
      {
        heading: 'Ce văd ceilalți',
        body: 'Profilul unui instalator este public, cu tot cu telefon și punctul de pe hartă. Dintr-o cerere, instalatorii din zonă văd textul, fotografiile, intervalul, localitatea și o zonă de circa 1 km; începutul textului le poate ajunge și pe e-mail. Numele, telefonul, persoana de contact, adresa și punctul exact ajung doar la instalatorul pe care îl accepți, iar aplicația lui le păstrează ca să le aibă și fără internet. Clientul vede câți instalatori i-au deschis sau refuzat cererea. Recenziile sunt publice, cu prenumele și inițiala autorului. Doar tu vezi pe cine ai blocat.',
      },
      {
        heading: 'Locație și fotografii',
        body: 'Dacă permiți, citim poziția telefonului cât timp folosești aplicația și o trimitem serverului pentru a calcula distanțe. O păstrăm doar când o pui într-o cerere sau în profil. Ștergem din fotografii metadatele, inclusiv poziția GPS; cine are linkul unei fotografii o poate deschide. Harta vine de la Apple sau Google, care află ce zonă privești; instalatorul acceptat poate deschide punctul lucrării în aplicația lui de hărți. E-mailurile trec prin serverul de e-mail al operatorului.',
      },
      {
        heading: 'Sesizări și suspendări',
        body: 'Pentru siguranța serviciului și pentru că legea o cere, o sesizare păstrează o copie a textului și a fotografiilor raportate, motivul, detaliile și cine a trimis-o. Cel raportat nu află cine a fost. Sesizările și deciziile se șterg la 12 luni de la decizie, chiar dacă între timp contul a fost șters. O suspendare păstrează motivul și o amprentă a e-mailului până este ridicată; după ștergerea contului, cel mult 3 ani de la începutul ei. Serverul semnalează automat conturile cu același telefon sau aceeași căsuță de e-mail și recenziile repetate ale unui client pentru același instalator; decizia o ia întotdeauna un om.',
      },
      {
        heading: 'Cât timp',
        body: 'Datele rămân cât timp ai cont. Notificările se șterg după 180 de zile, fotografiile nefolosite după o săptămână, iar textul unui e-mail imediat ce a plecat. O autentificare expiră după 60 de zile de nefolosire. Ca să oprim abuzurile, numărăm cel mult două zile parolele greșite, codurile, cererile și sesizările, după o amprentă a e-mailului sau a adresei de rețea, chiar și după ștergerea contului.',
      },
      {
        heading: 'Cum îți ștergi contul',
        body: `În aplicație, deschide Cont și alege Șterge contul. Fără aplicație, folosește pagina „Ștergerea contului” de pe site. ${WHAT_DELETION_DOES.ro}`,
      },
    ],
  },
  en: {
    title: 'Privacy',
    operatorSection: ({ name, contact }) => ({
      heading: 'Who answers for your data',
      body: `The service is operated by ${name}. You can download your data in the app, under Account. Write to ${contact} for a copy, to correct it or to object to its use. You can complain to ANSPDCP, Romania’s data protection authority.`,
    }),
    sections: [
      {
        heading: 'What we keep',
        body: 'To provide the service we keep your name, e-mail, phone, language, a hash of your password, a random id of the installed app, when you last used it, which version of the terms you accepted and when, and whether e-mail can reach you. We also keep what you add: your profile, hours, inactive periods, requests, photos, offers, reviews, favourites and blocks, along with your notifications and which requests you opened or hid. If a request gives someone else’s name and phone, ask them first. There are no ads and no tracking, and we sell no data.',
      },
      {
        heading: 'What others see',
        body: 'An installer’s profile is public, phone and map pin included. Of a request, nearby installers see the text, photos, time window, town or village and an area about 1 km wide; the start of the text may also reach them by e-mail. Your name, phone, contact person, address and exact pin go only to the installer you accept, whose app keeps them for use offline. A client sees how many installers opened or declined the request. Reviews are public, with the author’s first name and initial. Only you see whom you have blocked.',
      },
      {
        heading: 'Location and photos',
        body: 'If you allow it, we read the phone’s position while you use the app and send it to the server to work out distances. We keep it only when you put it in a request or a profile. We strip metadata from photos, GPS position included; anyone with a photo’s link can open it. The map comes from Apple or Google, who learn which area you look at; the accepted installer can open the job’s pin in their own map app. E-mail passes through the operator’s mail server.',
      },
      {
        heading: 'Reports and suspensions',
        body: 'To keep the service safe, and because the law requires it, a report keeps a copy of the reported text and photos, its reason and details, and who sent it. The reported person is never told who that was. Reports and decisions are erased 12 months after the decision, even if the account was deleted meanwhile. A suspension keeps its reason and a hash of the e-mail address until it is lifted; once the account is deleted, for at most 3 years from its start. The server automatically flags accounts that share a phone or a mailbox, and repeated reviews of one installer by one client; a person takes every decision.',
      },
      {
        heading: 'For how long',
        body: 'Your data stays while you have an account. Notifications are removed after 180 days, unused photos after a week, and the text of an e-mail as soon as it has left. A sign-in expires after 60 days without use. To stop abuse, wrong passwords, codes, requests and reports are counted for at most two days, under a hash of the e-mail or network address, also after an account is deleted.',
      },
      {
        heading: 'How to delete your account',
        body: `In the app, open Account and choose Delete account. Without the app, use the “Account deletion” page of the website. ${WHAT_DELETION_DOES.en}`,
      },
    ],
  },
};
