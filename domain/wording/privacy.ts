/** The privacy notice that the app shows and the server serves. Keep it true to the code. */
import type { Language } from './languages';
import type { Operator } from '../schemas/accounts';

export interface NoticeSection {
  heading: string;
  body: string;
}

interface Notice {
  title: string;
  operatorSection: (operator: Operator) => NoticeSection;
  sections: NoticeSection[];
}

export const PRIVACY_NOTICE: Record<Language, Notice> = {
  ro: {
    title: 'Confidențialitate',
    operatorSection: ({ name, contact }) => ({
      heading: 'Cine răspunde de datele tale',
      body: `Operatorul serviciului este ${name}. Scrie la ${contact} dacă vrei o copie a datelor tale, o corectură sau să te opui folosirii lor. Poți face o plângere la ANSPDCP, autoritatea pentru protecția datelor.`,
    }),
    sections: [
      {
        heading: 'Ce păstrăm',
        body: 'Ca serviciul să funcționeze, păstrăm numele, e-mailul, telefonul, limba, o amprentă (hash) a parolei și un identificator aleatoriu al aplicației instalate. Păstrăm și ce adaugi tu: profilul, cererile, fotografiile, ofertele, recenziile și favoriții, precum și notificările tale și dacă le-ai deschis. Nu avem reclame, nu te urmărim și nu vindem date.',
      },
      {
        heading: 'Ce văd ceilalți',
        body: 'Profilul unui instalator este public, cu tot cu telefon și punctul de pe hartă. Dintr-o cerere, instalatorii din zonă văd textul, fotografiile, intervalul, localitatea și o zonă de circa 1 km. Numele, telefonul, adresa și punctul exact ajung doar la instalatorul pe care îl accepți. Clientul vede câți instalatori i-au deschis cererea. Recenziile sunt publice, cu prenumele și inițiala autorului.',
      },
      {
        heading: 'Locație și fotografii',
        body: 'Dacă permiți, citim poziția telefonului cât timp folosești aplicația și o trimitem serverului pentru a calcula distanțe. O păstrăm doar când o pui într-o cerere sau în profil. Ștergem din fotografii metadatele, inclusiv poziția GPS; cine are linkul unei fotografii o poate deschide. Harta vine de la Apple sau Google, care află ce zonă privești. E-mailurile trec prin serverul de e-mail al operatorului.',
      },
      {
        heading: 'Cât timp',
        body: 'Datele rămân cât timp ai cont. Fotografiile nefolosite se șterg după o săptămână, iar o autentificare expiră după 60 de zile de nefolosire. Parolele greșite sunt numărate cel mult două zile, după o amprentă a e-mailului și a adresei de rețea.',
      },
      {
        heading: 'Cum îți ștergi contul',
        body: 'În aplicație, deschide Cont și alege Șterge contul, sau scrie-i operatorului. Se șterg profilul, favoriții, cererile deschise, ofertele, notificările și fotografiile. Cererile încheiate își pierd textul, adresa și punctul de pe hartă. Recenziile scrise de tine rămân, fără numele tău. Copiile de siguranță păstrează datele până când sunt înlocuite.',
      },
    ],
  },
  en: {
    title: 'Privacy',
    operatorSection: ({ name, contact }) => ({
      heading: 'Who answers for your data',
      body: `The service is operated by ${name}. Write to ${contact} for a copy of your data, to correct it or to object to its use. You can complain to ANSPDCP, Romania’s data protection authority.`,
    }),
    sections: [
      {
        heading: 'What we keep',
        body: 'To run the service we keep your name, e-mail, phone, language, a hash of your password and a random id of the installed app. We also keep what you add: your profile, requests, photos, applications, reviews and favourites, along with your notifications and whether you opened them. There are no ads and no tracking, and we sell no data.',
      },
      {
        heading: 'What others see',
        body: 'An installer’s profile is public, phone and map pin included. Of a request, nearby installers see the text, photos, time window, town and an area about 1 km wide. Your name, phone, address and exact pin go only to the installer you accept. A client sees how many installers opened the request. Reviews are public, with the author’s first name and initial.',
      },
      {
        heading: 'Location and photos',
        body: 'If you allow it, we read the phone’s position while you use the app and send it to the server to work out distances. We keep it only when you put it in a request or a profile. We strip metadata from photos, GPS position included; anyone with a photo’s link can open it. The map comes from Apple or Google, who learn which area you look at. E-mail passes through the operator’s mail server.',
      },
      {
        heading: 'For how long',
        body: 'Your data stays while you have an account. Unused photos are removed after a week, and a sign-in expires after 60 days without use. Wrong passwords are counted for at most two days, under a hash of the e-mail and the network address.',
      },
      {
        heading: 'How to delete your account',
        body: 'In the app, open Account and choose Delete account, or write to the operator. This removes your profile, favourites, open requests, applications, notifications and photos. Closed requests lose their text, address and pin. Reviews you wrote stay, without your name. Backups hold the data until they are replaced.',
      },
    ],
  },
};
