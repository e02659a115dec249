export const trust = {
  report: {
    safety: 'Siguranță',
    orBlock: 'Raportează sau blochează',
    title: {
      request: 'Raportează cererea',
      application: 'Raportează oferta',
      installer: 'Raportează profilul',
      review: 'Raportează recenzia',
    },
    hint: 'Persoana raportată nu află cine ne-a scris.',
    reason: 'Ce nu este în regulă?',
    details: 'Detalii (opțional)',
    goodFaith: 'Trimițând sesizarea, confirmi că o faci cu bună-credință.',
    send: 'Trimite sesizarea',
    sent: 'Am primit sesizarea',
    whatNext:
      'O citește un om din echipa Racord. Răspunsul îl găsești în Cont, la „Mesaje de la Racord”.',
    onWeb: 'Raportează fără cont',
    onWebHint: 'Se deschide formularul de pe site.',
    signInHint: 'Poți raporta de aici și poți bloca.',
  },
  block: {
    title: { installer: 'Blochează instalatorul', client: 'Blochează clientul' },
    hint: 'Nu află că l-ai blocat.',
    effect: {
      installer:
        'Nu îl mai vezi în căutări, iar el nu îți mai vede cererile. Ofertele lui în așteptare sunt respinse. Nu este anunțat și îl poți debloca oricând din Cont.',
      client:
        'Nu îi mai vezi cererile, iar el nu te mai găsește în căutări. Ofertele tale în așteptare la el sunt retrase, iar recenziile rămân. Nu este anunțat și îl poți debloca oricând din Cont.',
    },
    assigned_one: 'Aveți o lucrare în curs. Ce faci cu ea?',
    assigned_few: 'Aveți {{count}} lucrări în curs. Ce faci cu ele?',
    assigned_other: 'Aveți {{count}} de lucrări în curs. Ce faci cu ele?',
    keep: 'Rămâne cum am stabilit',
    end: { installer: 'Anulez', client: 'Anunț că nu mai vin' },
    yes: 'Blochează',
    done: 'Persoana a fost blocată.',
    list: 'Persoane blocate',
    empty: 'Nu ai blocat pe nimeni',
    emptyHint: 'Poți bloca pe cineva de la stegulețul de pe un profil, o cerere sau o ofertă.',
    source: {
      installer: 'Instalator',
      request: 'Autorul acestei cereri',
      review: 'Autorul unei recenzii',
    },
    undo: 'Deblochează',
    undone: 'Persoana a fost deblocată.',
  },
  notices: {
    title: 'Mesaje de la Racord',
    unread: 'Ai un mesaj de la Racord',
    isNew: 'Nou',
    empty: 'Niciun mesaj',
    emptyHint: 'Aici găsești răspunsurile la sesizările tale și deciziile care te privesc.',
  },
};
