import { defineMessages } from './messages';

export const crisis = defineMessages({
  en: {
    button: 'I need to talk to someone',
    title: 'Talk to someone',
    call: 'Call',
    text: 'Text',
    callLine: 'Call {{name}}',
    textLine: 'Text {{name}}',
    textNumber: 'Text {{number}}',
    alwaysOpen: 'Day and night',
    hours: '{{from}} to {{to}}, local time',
    keywordHint: 'If no automatic reply arrives, send just {{keyword}}.',
    couldNotCall: 'The call could not be started from here. Dial this number in a phone app:',
    couldNotText: 'The message could not be opened from here. Send a text to this number:',
    emergency: {
      title: 'In immediate danger?',
      number: 'Emergency number',
      unknown: 'Call your local emergency number.',
    },
    noLines:
      'Porch has no crisis line for this country. If you are somewhere else, change the country above.',
    noCountry: 'Choose your country above to see its crisis lines.',
    grounding: 'Grounding',
    safetyPlan: 'Safety plan',
    message: {
      title: 'Your message',
      empty:
        'Write a few words now, for a time when words are hard to find. You can text them or read them out.',
      write: 'Write a message',
      edit: 'Edit your message',
      example: 'I’m having a hard time and I need someone to talk to.',
      howItIsUsed:
        'The text button puts this in a new message, even while Porch is locked. Nothing is sent until you press Send.',
      long: 'Some text lines cannot receive more than {{max}} characters, counting their keyword. This message is longer.',
      toReadOut:
        'You can read this out on a call. It can also be texted to anyone with a phone number in your safety plan.',
    },
    disclaimer:
      'Porch is a personal organizer with links to crisis services. It does not diagnose or treat anything.',
    trustedPeople: 'People we trust',
  },
  es: {
    button: 'Necesito hablar con alguien',
    title: 'Hablar con alguien',
    call: 'Llamar',
    text: 'SMS',
    callLine: 'Llamar a {{name}}',
    textLine: 'SMS a {{name}}',
    textNumber: 'SMS al {{number}}',
    alwaysOpen: 'Día y noche',
    hours: 'De {{from}} a {{to}}, hora local',
    keywordHint: 'Si no llega una respuesta automática, envía solo {{keyword}}.',
    couldNotCall:
      'No se pudo iniciar la llamada desde aquí. Marca este número en la app de teléfono:',
    couldNotText: 'No se pudo abrir el mensaje desde aquí. Envía un SMS a este número:',
    emergency: {
      title: '¿Hay peligro inmediato?',
      number: 'Número de emergencias',
      unknown: 'Llama al número de emergencias de tu zona.',
    },
    noLines:
      'Porch no tiene ninguna línea de crisis para este país. Si estás en otro lugar, cambia el país arriba.',
    noCountry: 'Elige tu país arriba para ver sus líneas de crisis.',
    grounding: 'Anclaje',
    safetyPlan: 'Plan de seguridad',
    message: {
      title: 'Tu mensaje',
      empty:
        'Escribe unas palabras ahora, para cuando cueste encontrarlas. Podrás enviarlas o leerlas en voz alta.',
      write: 'Escribir un mensaje',
      edit: 'Editar tu mensaje',
      example: 'Estoy pasando un mal momento y necesito hablar con alguien.',
      howItIsUsed:
        'El botón SMS pone esto en un mensaje nuevo, aunque Porch esté bloqueado. No se envía nada hasta que pulses Enviar.',
      long: 'Algunas líneas no reciben más de {{max}} caracteres, contando su palabra clave. Este mensaje es más largo.',
      toReadOut:
        'Puedes leerlo en voz alta en una llamada. También se puede enviar por SMS a quien tenga teléfono en tu plan de seguridad.',
    },
    disclaimer:
      'Porch es un organizador personal con enlaces a servicios de crisis. No diagnostica ni trata nada.',
    trustedPeople: 'Personas de confianza',
  },
  de: {
    button: 'Ich muss mit jemandem sprechen',
    title: 'Mit jemandem sprechen',
    call: 'Anrufen',
    text: 'SMS',
    callLine: 'Anrufen: {{name}}',
    textLine: 'SMS an {{name}}',
    textNumber: 'SMS an {{number}}',
    alwaysOpen: 'Rund um die Uhr',
    hours: '{{from}} bis {{to}} Ortszeit',
    keywordHint: 'Wenn keine automatische Antwort kommt, sende nur {{keyword}}.',
    couldNotCall: 'Der Anruf ließ sich hier nicht starten. Wähle diese Nummer in der Telefon-App:',
    couldNotText: 'Die Nachricht ließ sich hier nicht öffnen. Sende eine SMS an diese Nummer:',
    emergency: {
      title: 'In akuter Gefahr?',
      number: 'Notruf',
      unknown: 'Wähle den örtlichen Notruf.',
    },
    noLines:
      'Porch kennt für dieses Land kein Krisentelefon. Wenn du woanders bist, ändere oben das Land.',
    noCountry: 'Wähle oben dein Land, um seine Krisentelefone zu sehen.',
    grounding: 'Erdung',
    safetyPlan: 'Notfallplan',
    message: {
      title: 'Deine Nachricht',
      empty:
        'Schreib jetzt ein paar Worte auf, für Momente, in denen sie fehlen. Du kannst sie senden oder vorlesen.',
      write: 'Nachricht schreiben',
      edit: 'Nachricht bearbeiten',
      example: 'Mir geht es gerade nicht gut, und ich brauche jemanden zum Reden.',
      howItIsUsed:
        'Die SMS-Taste setzt das in eine neue Nachricht, auch wenn Porch gesperrt ist. Gesendet wird erst, wenn du auf Senden drückst.',
      long: 'Manche Stellen empfangen höchstens {{max}} Zeichen, ihr Stichwort eingerechnet. Diese Nachricht ist länger.',
      toReadOut:
        'Du kannst das am Telefon vorlesen. Es lässt sich auch als SMS an alle senden, die im Notfallplan eine Nummer haben.',
    },
    disclaimer:
      'Porch ist ein persönlicher Organizer mit Verweisen auf Krisendienste. Die App diagnostiziert und behandelt nichts.',
    trustedPeople: 'Menschen, denen wir vertrauen',
  },
  fr: {
    button: 'J’ai besoin de parler à quelqu’un',
    title: 'Parler à quelqu’un',
    call: 'Appeler',
    text: 'SMS',
    callLine: 'Appeler {{name}}',
    textLine: 'SMS à {{name}}',
    textNumber: 'SMS au {{number}}',
    alwaysOpen: 'Jour et nuit',
    hours: 'De {{from}} à {{to}}, heure locale',
    keywordHint: 'Si aucune réponse automatique n’arrive, envoie seulement {{keyword}}.',
    couldNotCall: 'L’appel n’a pas pu être lancé d’ici. Compose ce numéro dans l’appli Téléphone :',
    couldNotText: 'Le message n’a pas pu être ouvert d’ici. Envoie un SMS à ce numéro :',
    emergency: {
      title: 'En danger immédiat ?',
      number: 'Numéro d’urgence',
      unknown: 'Appelle le numéro d’urgence local.',
    },
    noLines:
      'Porch n’a pas de ligne d’écoute pour ce pays. Si tu es ailleurs, change de pays ci-dessus.',
    noCountry: 'Choisis ton pays ci-dessus pour voir ses lignes d’écoute.',
    grounding: 'Ancrage',
    safetyPlan: 'Plan de sécurité',
    message: {
      title: 'Ton message',
      empty:
        'Écris quelques mots maintenant, pour un moment où ils manqueront. Tu pourras les envoyer ou les lire à voix haute.',
      write: 'Écrire un message',
      edit: 'Modifier ton message',
      example: 'Je traverse un moment difficile et j’ai besoin de parler à quelqu’un.',
      howItIsUsed:
        'Le bouton SMS place ce texte dans un nouveau message, même si Porch est verrouillé. Rien ne part tant que tu n’appuies pas sur Envoyer.',
      long: 'Certaines lignes ne reçoivent pas plus de {{max}} caractères, mot-clé compris. Ce message est plus long.',
      toReadOut:
        'Tu peux le lire à voix haute pendant un appel. Il peut aussi partir par SMS à toute personne qui a un numéro dans ton plan de sécurité.',
    },
    disclaimer:
      'Porch est un outil d’organisation personnelle avec des liens vers des services d’écoute. Il ne pose aucun diagnostic et ne soigne rien.',
    trustedPeople: 'Personnes de confiance',
  },
  'pt-BR': {
    button: 'Preciso falar com alguém',
    title: 'Falar com alguém',
    call: 'Ligar',
    text: 'SMS',
    callLine: 'Ligar para {{name}}',
    textLine: 'SMS para {{name}}',
    textNumber: 'SMS para {{number}}',
    alwaysOpen: 'Dia e noite',
    hours: 'Das {{from}} às {{to}}, horário local',
    keywordHint: 'Se não chegar uma resposta automática, envie só {{keyword}}.',
    couldNotCall:
      'Não foi possível iniciar a ligação daqui. Disque este número no app de telefone:',
    couldNotText: 'Não foi possível abrir a mensagem daqui. Envie um SMS para este número:',
    emergency: {
      title: 'Em perigo imediato?',
      number: 'Número de emergência',
      unknown: 'Ligue para o número de emergência local.',
    },
    noLines:
      'O Porch não tem linha de apoio para este país. Se você está em outro lugar, mude o país acima.',
    noCountry: 'Escolha seu país acima para ver as linhas de apoio.',
    grounding: 'Ancoragem',
    safetyPlan: 'Plano de segurança',
    message: {
      title: 'Sua mensagem',
      empty:
        'Escreva algumas palavras agora, para quando for difícil encontrá-las. Você pode enviá-las ou lê-las em voz alta.',
      write: 'Escrever uma mensagem',
      edit: 'Editar sua mensagem',
      example: 'Estou passando por um momento difícil e preciso falar com alguém.',
      howItIsUsed:
        'O botão SMS coloca isto em uma nova mensagem, mesmo com o Porch bloqueado. Nada é enviado até você tocar em Enviar.',
      long: 'Algumas linhas não recebem mais de {{max}} caracteres, contando a palavra-chave. Esta mensagem é mais longa.',
      toReadOut:
        'Você pode ler isto em voz alta numa ligação. Também dá para enviar por SMS a quem tiver telefone no seu plano de segurança.',
    },
    disclaimer:
      'O Porch é um organizador pessoal com links para serviços de apoio. Ele não diagnostica nem trata nada.',
    trustedPeople: 'Pessoas de confiança',
  },
});
