/** The common questions, for Help in the app and on the web. */
import type { InEachLanguage, Section } from './document';

export const COMMON_QUESTIONS: InEachLanguage<Section[]> = {
  ro: [
    {
      heading: 'Cât costă Racord?',
      body: 'Nimic, nici pentru clienți, nici pentru instalatori. Lucrarea i-o plătești direct instalatorului.',
    },
    {
      heading: 'Cine îmi vede adresa și telefonul?',
      body: 'Doar instalatorul a cărui ofertă o accepți. Ceilalți văd localitatea și o zonă de circa 1 km.',
    },
    {
      heading: 'Nu am primit nicio ofertă. Ce fac?',
      body: 'Deschide cererea: cât timp nu ai oferte, găsești acolo instalatori din apropiere pe care îi poți suna direct.',
    },
    {
      heading: 'Instalatorul nu a venit. Ce fac?',
      body: 'Deschide cererea și anuleaz-o, cu motivul că nu a venit. Cu „Caută pe altcineva” o publici din nou, fără ca el să mai fie anunțat.',
    },
    {
      heading: 'Sunt verificați instalatorii?',
      body: 'Nu. Citește recenziile și cere autorizația pentru lucrări la gaze, centrale sau instalații electrice. Nu trimite bani în avans cuiva pe care nu l-ai întâlnit.',
    },
    {
      heading: 'De ce nu primesc alerte?',
      body: 'Când aplicația este închisă, alertele vin pe e-mail. Verifică în Cont că adresa este confirmată și că alertele pe e-mail sunt pornite, apoi caută și în Spam.',
    },
    {
      heading: 'Cum raportez sau blochez pe cineva?',
      body: 'În aplicație, apasă stegulețul de lângă cerere, ofertă, profil sau recenzie. Persoana nu află cine a raportat-o sau a blocat-o.',
    },
  ],
  en: [
    {
      heading: 'What does Racord cost?',
      body: 'Nothing, for clients or for installers. You pay the installer directly for the job.',
    },
    {
      heading: 'Who sees my address and phone?',
      body: 'Only the installer whose offer you accept. The others see the town and an area about 1 km wide.',
    },
    {
      heading: 'I got no offers. What now?',
      body: 'Open the request: while it has no offers, it lists installers nearby whom you can call.',
    },
    {
      heading: 'The installer did not come. What now?',
      body: 'Open the request and cancel it, giving that as the reason. “Find someone else” posts it again, and that installer is not alerted.',
    },
    {
      heading: 'Are installers checked?',
      body: 'No. Read the reviews, and ask for the licence for work on gas, boilers or wiring. Send no money in advance to someone you have not met.',
    },
    {
      heading: 'Why do I get no alerts?',
      body: 'While the app is closed, alerts come by e-mail. Check under Account that your address is confirmed and e-mail alerts are on, then look in your spam folder.',
    },
    {
      heading: 'How do I report or block someone?',
      body: 'In the app, press the flag beside the request, offer, profile or review. They are not told who reported or blocked them.',
    },
  ],
};
