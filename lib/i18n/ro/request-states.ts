/** The words that the resolver chooses among: a request's badge, heading and steps. */
export const requestStates = {
  status: {
    new: 'Nouă',
    open: 'Deschisă',
    assigned: 'În lucru',
    awaitsOutcome: 'De confirmat',
    backedOut: 'Vizită anulată',
    taken: 'Dată altcuiva',
    awaitsReview: 'De evaluat',
    completed: 'Finalizată',
    cancelled: 'Anulată',
    expired: 'Expirată',
    pending: 'Ofertă în așteptare',
    accepted: 'Ofertă acceptată',
    rejected: 'Ofertă nealeasă',
    withdrawn: 'Ofertă retrasă',
    unknown: 'Actualizată',
  },
  step: {
    call: 'Sună',
    edit: 'Modifică cererea',
    complete: 'Marchează ca finalizată',
    review: 'Lasă o recenzie',
    cancel: 'Anulează cererea',
    replace: 'Caută pe altcineva',
    repost: 'Publică din nou',
    apply: 'Fă o ofertă',
    revise: 'Modifică oferta',
    withdraw: 'Retrage oferta',
    decline: 'Nu e pentru mine',
    undo_decline: 'Arat-o din nou',
    back_out: 'Nu mai pot veni',
  },
  heading: {
    installerChosen: {
      title: 'Ai ales instalatorul',
      text: 'Acum îți vede adresa și telefonul. Sună-l ca să stabiliți ora.',
    },
    installerBackedOut: {
      title: 'Instalatorul nu mai poate veni',
      text: 'Nu îți mai vede adresa. Caută pe altcineva și trimitem cererea altor instalatori.',
    },
    windowEnded: {
      title: 'S-a făcut lucrarea?',
      text: 'Intervalul a trecut. Dacă e gata, marcheaz-o ca finalizată. Dacă nu a venit nimeni, caută pe altcineva.',
    },
    awaitsReview: {
      title: 'Lucrarea este gata',
      text: 'Spune cum a fost: recenzia ta îi ajută pe alții să aleagă.',
    },
    reviewed: { title: 'Mulțumim!', text: 'Ai lăsat o recenzie pentru această lucrare.' },
    completedInstallerLeft: {
      title: 'Instalatorul nu mai este pe Racord',
      text: 'Lucrarea rămâne finalizată, dar contul lui a fost șters.',
    },
    cancelledNoShow: {
      title: 'Instalatorul nu a venit',
      text: 'Ai anulat cererea. Dacă o publici din nou, el nu o va primi.',
    },
    cancelledBackedOut: {
      title: 'Instalatorul nu a mai putut veni',
      text: 'Ai anulat cererea. Dacă o publici din nou, el nu o va primi.',
    },
    cancelledInstallerLeft: {
      title: 'Instalatorul nu mai este pe Racord',
      text: 'Și-a șters contul, așa că lucrarea s-a anulat. Poți căuta pe altcineva.',
    },

    cannotApply: {
      title: 'Acum nu poți face o ofertă',
      text: 'Trebuie să fii activ, iar cererea să fie în zona și în categoriile tale.',
    },
    declined: {
      title: 'Ai ascuns cererea',
      text: 'Nu mai apare la Oportunități. Te poți răzgândi cât timp este deschisă.',
    },
    applied: {
      title: 'Clientul a primit oferta ta',
      text: 'Te anunțăm când alege. Până atunci o poți modifica.',
    },
    withdrawn: {
      title: 'Ți-ai retras oferta',
      text: 'Nu mai poți trimite alta la această cerere.',
    },
    rejected: {
      title: 'Oferta ta nu a fost aleasă',
      text: 'Găsești alte cereri la Oportunități.',
    },
    taken: {
      title: 'Clientul a ales alt instalator',
      text: 'Găsești alte cereri la Oportunități.',
    },
    yours: { title: 'Lucrarea este a ta', text: 'Sună ca să stabiliți ora.' },
    youBackedOut: {
      title: 'Nu mai mergi la această lucrare',
      text: 'Clientul știe că nu poți veni. Adresa și telefonul lui nu se mai văd.',
    },
    completed: { title: 'Lucrarea este gata', text: 'Clientul a marcat-o ca finalizată.' },
    clientChangedMind: { title: 'Cererea a fost anulată', text: 'Clientul s-a răzgândit.' },
    clientFoundElsewhere: {
      title: 'Cererea a fost anulată',
      text: 'Clientul a rezolvat în altă parte.',
    },
    youDidNotCome: { title: 'Cererea a fost anulată', text: 'Clientul spune că nu ai venit.' },
    clientLeft: { title: 'Cererea a fost anulată', text: 'Clientul și-a șters contul.' },

    cancelled: { title: 'Cererea a fost anulată', text: 'Nu mai primește oferte.' },
    cancelledByOperator: {
      title: 'Racord a anulat cererea',
      text: 'Unul dintre conturi nu mai poate fi folosit.',
    },
    removed: { title: 'Racord a șters cererea', text: 'Nu respecta termenii de utilizare.' },
    expired: {
      title: 'Cererea a expirat',
      text: 'Intervalul a trecut fără să fie ales un instalator.',
    },
    unknown: {
      title: 'Cererea are noutăți',
      text: 'Actualizează Racord ca să le vezi pe toate.',
    },
  },
};
