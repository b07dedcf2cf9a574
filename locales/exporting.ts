import { defineMessages } from './messages';

export const exporting = defineMessages({
  en: {
    title: 'Export',
    notEncrypted:
      'Anyone who gets an export can read it, unless it has a passphrase. Choose with care where it goes.',
    preparing: 'Preparing the file',
    ready: 'If you saved or sent it, look for {{name}}',
    saved: 'Exported as {{name}}',
    destination: {
      title: 'Where should the file go?',
      message:
        'Only a full export that is saved to a folder counts as your last export. Android doesn’t tell Porch whether a file was sent.',
      save: 'Save to a folder',
      send: 'Send to an app',
    },
    full: {
      title: 'Full export',
      about: 'Everything in Porch, photos included. Import it on a new phone to get it all back.',
      action: 'Export everything',
    },
    pluralPort: {
      title: 'For another app',
      about: 'PluralPort, also called OpenPlural, is a format that several plural apps share.',
      holds: 'Holds: the system’s profile, {{members}}, photos, groups and front history.',
      leavesOut:
        'Leaves out: notes, chat, journal, polls, the safety plan, the crisis message, reminders and settings.',
      kind: 'Kind of file',
      zip: 'Zip',
      json: 'JSON',
      zipHint: 'The one that most apps take, with photos.',
      jsonHint: 'For apps that take no zip. Only some will show its photos.',
      action: 'Export as PluralPort',
      nameShows: 'Its name includes “pluralport”, which anyone who sees the file can read.',
    },
    inFile: {
      systemName: 'My system',
      helps: 'What helps',
      leftOut: 'Notes, chat, journal, polls and the safety plan are not in this file.',
      readme:
        'This is an export from Porch in the PluralPort (OpenPlural) format, version 0.1. Import the whole zip into an app that reads that format.\n\nIt is not encrypted. Anyone who has this file can read it.',
    },
    errors: {
      changedMeanwhile: 'Something was changed while the file was being made. Please export again.',
      tooLarge:
        'This file would be over {{megabytes, number}} MB, more than Porch can read back, so it was not made.',
    },
  },
  es: {
    title: 'Exportar',
    notEncrypted:
      'Cualquiera que tenga una exportación podrá leerla, salvo que lleve frase de contraseña. Elige con cuidado dónde la guardas.',
    preparing: 'Preparando el archivo',
    ready: 'Si lo guardaste o lo enviaste, busca {{name}}',
    saved: 'Exportado como {{name}}',
    destination: {
      title: '¿Adónde va el archivo?',
      message:
        'Solo cuenta como última exportación una completa guardada en una carpeta. Android no le dice a Porch si un archivo se envió.',
      save: 'Guardar en una carpeta',
      send: 'Enviar a una app',
    },
    full: {
      title: 'Exportación completa',
      about:
        'Todo lo que hay en Porch, fotos incluidas. Impórtalo en un teléfono nuevo para recuperarlo todo.',
      action: 'Exportar todo',
    },
    pluralPort: {
      title: 'Para otra app',
      about:
        'PluralPort, también llamado OpenPlural, es un formato que comparten varias apps plurales.',
      holds: 'Incluye: el perfil del sistema, {{members}}, fotos, grupos e historial del frente.',
      leavesOut:
        'No incluye: notas, chat, diario, encuestas, el plan de seguridad, el mensaje de crisis, recordatorios ni ajustes.',
      kind: 'Tipo de archivo',
      zip: 'Zip',
      json: 'JSON',
      zipHint: 'El que aceptan más apps, con fotos.',
      jsonHint: 'Para apps que no aceptan zip. Solo algunas mostrarán las fotos.',
      action: 'Exportar como PluralPort',
      nameShows: 'Su nombre incluye «pluralport», y cualquiera que vea el archivo puede leerlo.',
    },
    inFile: {
      systemName: 'Mi sistema',
      helps: 'Qué ayuda',
      leftOut:
        'Las notas, el chat, el diario, las encuestas y el plan de seguridad no están en este archivo.',
      readme:
        'Esta es una exportación de Porch en el formato PluralPort (OpenPlural), versión 0.1. Importa el zip entero en una app que lea ese formato.\n\nNo está cifrada. Cualquiera que tenga este archivo puede leerlo.',
    },
    errors: {
      changedMeanwhile: 'Algo cambió mientras se creaba el archivo. Vuelve a exportar.',
      tooLarge:
        'Este archivo superaría los {{megabytes, number}} MB, más de lo que Porch puede volver a leer, así que no se creó.',
    },
  },
  de: {
    title: 'Exportieren',
    notEncrypted:
      'Wer einen Export bekommt, kann ihn lesen, außer er hat eine Passphrase. Überlege also gut, wohin er geht.',
    preparing: 'Die Datei wird vorbereitet',
    ready: 'Wenn du die Datei gespeichert oder gesendet hast, suche nach {{name}}',
    saved: 'Exportiert als {{name}}',
    destination: {
      title: 'Wohin soll die Datei?',
      message:
        'Als letzter Export zählt nur ein vollständiger, der in einem Ordner gespeichert wird. Android sagt Porch nicht, ob eine Datei gesendet wurde.',
      save: 'In einem Ordner speichern',
      send: 'An eine App senden',
    },
    full: {
      title: 'Vollständiger Export',
      about:
        'Alles in Porch, mit Fotos. Importiere die Datei auf einem neuen Handy, und alles ist wieder da.',
      action: 'Alles exportieren',
    },
    pluralPort: {
      title: 'Für eine andere App',
      about: 'PluralPort, auch OpenPlural genannt, ist ein Format, das mehrere Plural-Apps teilen.',
      holds: 'Enthält: das Systemprofil, {{members}}, Fotos, Gruppen und Front-Verlauf.',
      leavesOut:
        'Enthält nicht: Notizen, Chat, Tagebuch, Umfragen, Notfallplan, Krisennachricht, Erinnerungen und Einstellungen.',
      kind: 'Dateiart',
      zip: 'Zip',
      json: 'JSON',
      zipHint: 'Die meisten Apps nehmen diese, mit Fotos.',
      jsonHint: 'Für Apps, die kein Zip nehmen. Nur manche zeigen die Fotos.',
      action: 'Als PluralPort exportieren',
      nameShows: 'Der Dateiname enthält „pluralport“ und ist für alle lesbar, die die Datei sehen.',
    },
    inFile: {
      systemName: 'Mein System',
      helps: 'Was hilft',
      leftOut: 'Notizen, Chat, Tagebuch, Umfragen und der Notfallplan sind nicht in dieser Datei.',
      readme:
        'Dies ist ein Export aus Porch im Format PluralPort (OpenPlural), Version 0.1. Importiere das ganze Zip in eine App, die dieses Format liest.\n\nEr ist nicht verschlüsselt. Wer diese Datei hat, kann sie lesen.',
    },
    errors: {
      changedMeanwhile:
        'Während die Datei entstand, wurde etwas geändert. Bitte exportiere noch einmal.',
      tooLarge:
        'Diese Datei wäre größer als {{megabytes, number}} MB. So viel kann Porch nicht wieder einlesen, darum wurde sie nicht erstellt.',
    },
  },
  fr: {
    title: 'Exporter',
    notEncrypted:
      'Toute personne qui obtient un export peut le lire, sauf s’il a une phrase secrète. Choisis bien où il va.',
    preparing: 'Préparation du fichier',
    ready: 'Si tu l’as enregistré ou envoyé, cherche {{name}}',
    saved: 'Exporté sous le nom {{name}}',
    destination: {
      title: 'Où mettre le fichier ?',
      message:
        'Seul un export complet enregistré dans un dossier compte comme dernier export. Android ne dit pas à Porch si un fichier a été envoyé.',
      save: 'Enregistrer dans un dossier',
      send: 'Envoyer à une appli',
    },
    full: {
      title: 'Export complet',
      about:
        'Tout ce qui est dans Porch, photos comprises. Importe-le sur un nouveau téléphone pour tout retrouver.',
      action: 'Tout exporter',
    },
    pluralPort: {
      title: 'Pour une autre appli',
      about:
        'PluralPort, aussi appelé OpenPlural, est un format commun à plusieurs applis plurielles.',
      holds:
        'Contient : le profil du système, {{members}}, photos, groupes et historique de front.',
      leavesOut:
        'Ne contient pas : notes, discussions, journal, sondages, plan de sécurité, message de crise, rappels et réglages.',
      kind: 'Type de fichier',
      zip: 'Zip',
      json: 'JSON',
      zipHint: 'Celui que la plupart des applis acceptent, avec les photos.',
      jsonHint: 'Pour les applis qui refusent le zip. Seules certaines afficheront les photos.',
      action: 'Exporter en PluralPort',
      nameShows: 'Son nom contient « pluralport », lisible par quiconque voit le fichier.',
    },
    inFile: {
      systemName: 'Mon système',
      helps: 'Ce qui aide',
      leftOut:
        'Les notes, les discussions, le journal, les sondages et le plan de sécurité ne sont pas dans ce fichier.',
      readme:
        'Ceci est un export de Porch au format PluralPort (OpenPlural), version 0.1. Importe le zip entier dans une appli qui lit ce format.\n\nIl n’est pas chiffré. Toute personne qui a ce fichier peut le lire.',
    },
    errors: {
      changedMeanwhile: 'Quelque chose a changé pendant la création du fichier. Exporte à nouveau.',
      tooLarge:
        'Ce fichier dépasserait {{megabytes, number}} Mo, plus que ce que Porch peut relire. Il n’a donc pas été créé.',
    },
  },
  'pt-BR': {
    title: 'Exportar',
    notEncrypted:
      'Quem tiver uma exportação poderá ler tudo, a menos que ela tenha frase secreta. Escolha com cuidado onde guardar.',
    preparing: 'Preparando o arquivo',
    ready: 'Se você salvou ou enviou, procure por {{name}}',
    saved: 'Exportado como {{name}}',
    destination: {
      title: 'Para onde vai o arquivo?',
      message:
        'Só conta como última exportação uma completa salva em uma pasta. O Android não diz ao Porch se um arquivo foi enviado.',
      save: 'Salvar em uma pasta',
      send: 'Enviar para um app',
    },
    full: {
      title: 'Exportação completa',
      about:
        'Tudo o que está no Porch, com as fotos. Importe em um celular novo para ter tudo de volta.',
      action: 'Exportar tudo',
    },
    pluralPort: {
      title: 'Para outro app',
      about:
        'PluralPort, também chamado de OpenPlural, é um formato que vários apps plurais compartilham.',
      holds: 'Inclui: o perfil do sistema, {{members}}, fotos, grupos e histórico de front.',
      leavesOut:
        'Não inclui: recados, chat, diário, enquetes, o plano de segurança, a mensagem de crise, lembretes e configurações.',
      kind: 'Tipo de arquivo',
      zip: 'Zip',
      json: 'JSON',
      zipHint: 'O que a maioria dos apps aceita, com fotos.',
      jsonHint: 'Para apps que não aceitam zip. Só alguns mostrarão as fotos.',
      action: 'Exportar como PluralPort',
      nameShows: 'O nome inclui “pluralport”, e quem vir o arquivo pode ler isso.',
    },
    inFile: {
      systemName: 'Meu sistema',
      helps: 'O que ajuda',
      leftOut:
        'Os recados, o chat, o diário, as enquetes e o plano de segurança não estão neste arquivo.',
      readme:
        'Esta é uma exportação do Porch no formato PluralPort (OpenPlural), versão 0.1. Importe o zip inteiro em um app que leia esse formato.\n\nEla não é criptografada. Quem tiver este arquivo pode lê-lo.',
    },
    errors: {
      changedMeanwhile: 'Algo mudou enquanto o arquivo era criado. Exporte de novo.',
      tooLarge:
        'Este arquivo passaria de {{megabytes, number}} MB, mais do que o Porch consegue ler de volta, por isso não foi criado.',
    },
  },
});
