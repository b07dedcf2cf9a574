import { defineMessages } from './messages';

export const formatNotes = defineMessages({
  en: {
    labels: {
      scratchpad: 'Note',
      facet: 'Facet',
      coConscious: 'Co-conscious',
      influencing: 'Influencing',
      alsoBy: 'Also written by',
      writtenBy: 'Written by',
      contentWarning: 'Content warning',
    },
    confidence: {
      unsure: 'Confidence: unsure',
      strong: 'Confidence: strong',
      certain: 'Confidence: certain',
    },
    sleep: {
      veryPoor: 'Sleep quality: very poor',
      poor: 'Sleep quality: poor',
      fair: 'Sleep quality: fair',
      good: 'Sleep quality: good',
      excellent: 'Sleep quality: excellent',
    },
    skipped: {
      valueOfNobody: 'Custom field values of someone who is not in the file',
      voteWithoutVoter: 'Votes that the file only counts, without saying whose',
      unmatchedPluralKitId: 'Fronters named only by a PluralKit ID that nobody in the file has',
    },
    left: {
      photosInZip: 'Photos that only the zip export holds',
      picturesInText: 'Pictures inside text',
      pictureFields: 'Pictures in custom fields',
      pictureLibrary: 'The picture library',
      pluralKitIds: 'PluralKit IDs',
      revisions: 'Earlier versions of texts',
      notificationChannels: 'Notification channels',
      medical: 'Medical records',
      planner: 'Planner entries',
      journalTemplates: 'Journal templates',
      whiteboard: 'The whiteboard',
      systemMessages: 'Chat messages that the app itself wrote',
      moods: 'Mood log',
      otherTags: 'Tags on notes and pictures',
      systemFields: 'Custom fields of the system itself',
    },
    notices: {
      chooseZip:
        'This file names photos but doesn’t hold them. If you have the zip export with images, choose that instead.',
      pluralSpaceNesting:
        'This PluralSpace export doesn’t say which groups sit inside others. Its OpenPlural export does.',
    },
    refusals: {
      sheafOtherDownload:
        'This is Sheaf’s account data or front history, which holds no profiles. Choose Sheaf’s data export instead.',
      ampersandTooOld:
        'It comes from one of Ampersand’s earliest versions. Export again from a newer Ampersand.',
    },
  },
  es: {
    labels: {
      scratchpad: 'Nota',
      facet: 'Faceta',
      coConscious: 'Coconsciente',
      influencing: 'Influye en',
      alsoBy: 'Escrito también por',
      writtenBy: 'Escrito por',
      contentWarning: 'Aviso de contenido',
    },
    confidence: {
      unsure: 'Certeza: poca',
      strong: 'Certeza: alta',
      certain: 'Certeza: total',
    },
    sleep: {
      veryPoor: 'Calidad del sueño: muy mala',
      poor: 'Calidad del sueño: mala',
      fair: 'Calidad del sueño: regular',
      good: 'Calidad del sueño: buena',
      excellent: 'Calidad del sueño: excelente',
    },
    skipped: {
      valueOfNobody: 'Valores de campos personalizados de alguien que no está en el archivo',
      voteWithoutVoter: 'Votos que el archivo solo cuenta, sin decir de quién son',
      unmatchedPluralKitId:
        'Personas al frente indicadas solo por un ID de PluralKit que nadie tiene en el archivo',
    },
    left: {
      photosInZip: 'Fotos que solo están en la exportación en zip',
      picturesInText: 'Imágenes dentro del texto',
      pictureFields: 'Imágenes en campos personalizados',
      pictureLibrary: 'La biblioteca de imágenes',
      pluralKitIds: 'ID de PluralKit',
      revisions: 'Versiones anteriores de textos',
      notificationChannels: 'Canales de notificación',
      medical: 'Datos médicos',
      planner: 'Entradas de la agenda',
      journalTemplates: 'Plantillas del diario',
      whiteboard: 'La pizarra',
      systemMessages: 'Mensajes del chat que escribió la propia app',
      moods: 'Registro de ánimo',
      otherTags: 'Etiquetas de notas e imágenes',
      systemFields: 'Campos personalizados del propio sistema',
    },
    notices: {
      chooseZip:
        'Este archivo menciona fotos, pero no las contiene. Si tienes la exportación en zip con imágenes, elige esa.',
      pluralSpaceNesting:
        'Esta exportación de PluralSpace no indica qué grupos están dentro de otros. Su exportación OpenPlural sí.',
    },
    refusals: {
      sheafOtherDownload:
        'Son los datos de la cuenta o el historial del frente de Sheaf, que no incluyen perfiles. Elige la exportación de datos de Sheaf.',
      ampersandTooOld:
        'Viene de una de las primeras versiones de Ampersand. Vuelve a exportar desde una versión más reciente.',
    },
  },
  de: {
    labels: {
      scratchpad: 'Notiz',
      facet: 'Facette',
      coConscious: 'Co-bewusst',
      influencing: 'Beeinflusst',
      alsoBy: 'Mitgeschrieben von',
      writtenBy: 'Geschrieben von',
      contentWarning: 'Inhaltswarnung',
    },
    confidence: {
      unsure: 'Gewissheit: unsicher',
      strong: 'Gewissheit: stark',
      certain: 'Gewissheit: sicher',
    },
    sleep: {
      veryPoor: 'Schlafqualität: sehr schlecht',
      poor: 'Schlafqualität: schlecht',
      fair: 'Schlafqualität: mittel',
      good: 'Schlafqualität: gut',
      excellent: 'Schlafqualität: ausgezeichnet',
    },
    skipped: {
      valueOfNobody: 'Werte eigener Felder einer Person, die nicht in der Datei ist',
      voteWithoutVoter: 'Stimmen, die die Datei nur zählt, ohne zu sagen, von wem',
      unmatchedPluralKitId:
        'Personen in der Front, die nur mit einer PluralKit-ID genannt sind, die niemand in der Datei hat',
    },
    left: {
      photosInZip: 'Fotos, die nur der Zip-Export enthält',
      picturesInText: 'Bilder im Text',
      pictureFields: 'Bilder in eigenen Feldern',
      pictureLibrary: 'Die Bildersammlung',
      pluralKitIds: 'PluralKit-IDs',
      revisions: 'Frühere Fassungen von Texten',
      notificationChannels: 'Benachrichtigungskanäle',
      medical: 'Medizinische Angaben',
      planner: 'Einträge im Planer',
      journalTemplates: 'Tagebuchvorlagen',
      whiteboard: 'Das Whiteboard',
      systemMessages: 'Chat-Nachrichten, die die App selbst geschrieben hat',
      moods: 'Stimmungsprotokoll',
      otherTags: 'Tags an Notizen und Bildern',
      systemFields: 'Eigene Felder des Systems selbst',
    },
    notices: {
      chooseZip:
        'Diese Datei nennt Fotos, enthält sie aber nicht. Wenn du den Zip-Export mit Bildern hast, wähle lieber den.',
      pluralSpaceNesting:
        'Dieser PluralSpace-Export sagt nicht, welche Gruppen in anderen liegen. Der OpenPlural-Export der App tut das.',
    },
    refusals: {
      sheafOtherDownload:
        'Das sind Sheafs Kontodaten oder der Front-Verlauf, ohne Profile. Wähle stattdessen den Datenexport von Sheaf.',
      ampersandTooOld:
        'Die Datei stammt aus einer der frühesten Versionen von Ampersand. Exportiere noch einmal mit einer neueren.',
    },
  },
  fr: {
    labels: {
      scratchpad: 'Note',
      facet: 'Facette',
      coConscious: 'Co-conscience',
      influencing: 'Influence',
      alsoBy: 'Écrit aussi par',
      writtenBy: 'Écrit par',
      contentWarning: 'Avertissement de contenu',
    },
    confidence: {
      unsure: 'Certitude : faible',
      strong: 'Certitude : forte',
      certain: 'Certitude : totale',
    },
    sleep: {
      veryPoor: 'Qualité du sommeil : très mauvaise',
      poor: 'Qualité du sommeil : mauvaise',
      fair: 'Qualité du sommeil : moyenne',
      good: 'Qualité du sommeil : bonne',
      excellent: 'Qualité du sommeil : excellente',
    },
    skipped: {
      valueOfNobody: 'Valeurs de champs personnalisés d’une personne absente du fichier',
      voteWithoutVoter: 'Votes que le fichier compte sans dire de qui ils sont',
      unmatchedPluralKitId:
        'Personnes au front désignées par un identifiant PluralKit que personne n’a dans le fichier',
    },
    left: {
      photosInZip: 'Photos présentes seulement dans l’export zip',
      picturesInText: 'Images dans le texte',
      pictureFields: 'Images dans les champs personnalisés',
      pictureLibrary: 'La bibliothèque d’images',
      pluralKitIds: 'Identifiants PluralKit',
      revisions: 'Versions précédentes des textes',
      notificationChannels: 'Canaux de notification',
      medical: 'Données médicales',
      planner: 'Entrées de l’agenda',
      journalTemplates: 'Modèles de journal',
      whiteboard: 'Le tableau blanc',
      systemMessages: 'Messages écrits par l’appli elle-même',
      moods: 'Suivi de l’humeur',
      otherTags: 'Étiquettes des notes et des images',
      systemFields: 'Champs personnalisés du système lui-même',
    },
    notices: {
      chooseZip:
        'Ce fichier mentionne des photos sans les contenir. Si tu as l’export zip avec les images, choisis-le plutôt.',
      pluralSpaceNesting:
        'Cet export PluralSpace n’indique pas quels groupes sont dans d’autres. Son export OpenPlural le fait.',
    },
    refusals: {
      sheafOtherDownload:
        'Ce sont les données de compte ou l’historique de front de Sheaf, sans les profils. Choisis plutôt l’export de données de Sheaf.',
      ampersandTooOld:
        'Il vient d’une des toutes premières versions d’Ampersand. Refais l’export depuis une version plus récente.',
    },
  },
  'pt-BR': {
    labels: {
      scratchpad: 'Anotação',
      facet: 'Faceta',
      coConscious: 'Coconsciente',
      influencing: 'Influenciando',
      alsoBy: 'Escrito também por',
      writtenBy: 'Escrito por',
      contentWarning: 'Aviso de conteúdo',
    },
    confidence: {
      unsure: 'Certeza: pouca',
      strong: 'Certeza: alta',
      certain: 'Certeza: total',
    },
    sleep: {
      veryPoor: 'Qualidade do sono: muito ruim',
      poor: 'Qualidade do sono: ruim',
      fair: 'Qualidade do sono: razoável',
      good: 'Qualidade do sono: boa',
      excellent: 'Qualidade do sono: excelente',
    },
    skipped: {
      valueOfNobody: 'Valores de campos personalizados de alguém que não está no arquivo',
      voteWithoutVoter: 'Votos que o arquivo só conta, sem dizer de quem são',
      unmatchedPluralKitId:
        'Pessoas no front indicadas só por um ID do PluralKit que ninguém tem no arquivo',
    },
    left: {
      photosInZip: 'Fotos que só estão na exportação em zip',
      picturesInText: 'Imagens dentro do texto',
      pictureFields: 'Imagens em campos personalizados',
      pictureLibrary: 'A biblioteca de imagens',
      pluralKitIds: 'IDs do PluralKit',
      revisions: 'Versões anteriores de textos',
      notificationChannels: 'Canais de notificação',
      medical: 'Dados médicos',
      planner: 'Itens da agenda',
      journalTemplates: 'Modelos do diário',
      whiteboard: 'O quadro branco',
      systemMessages: 'Mensagens do chat escritas pelo próprio app',
      moods: 'Registro de humor',
      otherTags: 'Tags de recados e imagens',
      systemFields: 'Campos personalizados do próprio sistema',
    },
    notices: {
      chooseZip:
        'Este arquivo cita fotos, mas não as contém. Se você tiver a exportação em zip com imagens, escolha essa.',
      pluralSpaceNesting:
        'Esta exportação do PluralSpace não diz quais grupos ficam dentro de outros. A exportação OpenPlural dele diz.',
    },
    refusals: {
      sheafOtherDownload:
        'Estes são os dados da conta ou o histórico de front do Sheaf, que não têm perfis. Escolha a exportação de dados do Sheaf.',
      ampersandTooOld:
        'Ele vem de uma das primeiras versões do Ampersand. Exporte de novo em uma versão mais recente.',
    },
  },
});
