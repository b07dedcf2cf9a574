import { defineMessages } from './messages';

/** What the preview says of the repairs and the merge, which are the same for every app's file. */
export const importing = defineMessages({
  en: {
    names: {
      unnamed: 'Unnamed',
      unknownMember: 'Unknown {{member}}',
      asleep: 'Asleep',
    },
    types: {
      members: '{{Members}}',
      customFronts: 'Custom fronts',
      photos: 'Photos',
      groups: 'Groups',
      frontEntries: 'Front entries',
      notes: 'Notes',
      chatChannels: 'Chat channels',
      chatMessages: 'Chat messages',
      journalEntries: 'Journal entries',
      polls: 'Polls',
      reminders: 'Reminders',
    },
    skipped: {
      unreadable: 'Records that could not be read',
      deleted: 'Deleted in the other app',
      deletedField: 'Values of custom fields that were deleted',
      photoMissing: 'Photos that are not in the file',
      photoUnreadable: 'Photos that could not be read',
      photoTooLarge: 'Photos over 20 MB',
      photoOfNobody: 'Photos that belong to no profile here',
      repeated: 'Records that the file holds twice',
      frontOfNobody: 'Front entries that name nobody',
      noStart: 'Front entries with no usable start',
      futureStart: 'Front entries that start in the future',
      noEnd: 'Past front entries with no end',
      noLength: 'Front entries that end before or as they start',
      openNoLength: 'Running fronts that would have to end as they start',
      switchCovered: 'Switches from a time that the file’s front entries cover',
      commentOfNothing: 'Comments whose front entry is missing or skipped',
      noText: 'Notes and messages with no text',
      noChannel: 'Messages of a channel that was deleted',
      voteOfNobody: 'Votes by someone who is not in the file',
      voteForNothing: 'Votes for an option that was removed',
      extraVote: 'Further votes by the same person in one poll',
      photoOfMatched: 'Photos of profiles that are already here and stay as they are',
      sameReminderTime: 'Reminders with the same time and days as another',
    },
    repaired: {
      unnamed: 'Empty names that became “Unnamed”',
      nameCut: 'Names cut to 80 characters, with the full name kept',
      statusCut: 'Statuses cut to 60 characters and kept whole in the notes',
      placeholder: 'Archived stand-ins for people who are no longer in the file',
      groupAtTop: 'Groups moved to the top, as their parent is missing or inside them',
      deadGroupMember: 'Places in groups dropped, as that person is not in the file',
      secondOpen: 'Running fronts ended where the same person’s next one starts',
      openEnded: 'Running fronts of the file that come over as ended',
      noDate: 'Writing with no date, given the date of the file',
      lostRecipient: 'Notes to someone who is not in the file, now to everyone',
      futureEnd: 'Front entries that ended in the future, cut back to the file’s time',
      replyToNothing: 'Replies to a message that is not in the file, kept as ordinary messages',
    },
    left: {
      emptyFields: 'Custom fields that nobody has filled in',
      textOfMatchedProfile: 'Details of profiles that are already here and stay as they are',
      textOfMatchedEntry:
        'Statuses and notes of front entries that are already here and stay as they are',
    },
    notices: {
      privateWriting:
        'Writing that was locked or private in the other app will be open to everyone in your system.',
      matchedStandIn:
        'Someone in this file is here as a profile with no name of its own, which stays as it is. To bring their own profile over, add them as new.',
      lostCharacters:
        'Some characters in this file cannot be read and will show as �. If it was saved again in an editor, use the original file.',
      remindersOff:
        'Reminders come over switched off, with their times only. You can switch them on under Reminders.',
    },
    errors: {
      cancelled: 'Cancelled. Nothing was changed.',
      photosNeedData:
        'None of these photos belongs to a profile here. Import the Simply Plural data file first, then the photos.',
      planChanged:
        'Something changed here since the preview, so nothing was imported. Please check the preview again.',
      frontUnanswered: 'Choose which front to keep first.',
      nothingToReplaceWith: 'This file holds nothing to put in place of what is here.',
      exportTooLarge:
        'This export would be over 200 MB, more than Porch can read back, so it was not made. Try it without photos.',
    },
  },
  es: {
    names: {
      unnamed: 'Sin nombre',
      unknownMember: '{{Member}} sin perfil',
      asleep: 'Durmiendo',
    },
    types: {
      members: '{{Members}}',
      customFronts: 'Frentes personalizados',
      photos: 'Fotos',
      groups: 'Grupos',
      frontEntries: 'Registros de frente',
      notes: 'Notas',
      chatChannels: 'Canales de chat',
      chatMessages: 'Mensajes de chat',
      journalEntries: 'Entradas del diario',
      polls: 'Encuestas',
      reminders: 'Recordatorios',
    },
    skipped: {
      unreadable: 'Datos que no se pudieron leer',
      deleted: 'Elementos eliminados en la otra app',
      deletedField: 'Valores de campos personalizados eliminados',
      photoMissing: 'Fotos que no están en el archivo',
      photoUnreadable: 'Fotos que no se pudieron leer',
      photoTooLarge: 'Fotos de más de 20 MB',
      photoOfNobody: 'Fotos que no son de ningún perfil de aquí',
      repeated: 'Datos repetidos en el archivo',
      frontOfNobody: 'Registros de frente que no nombran a nadie',
      noStart: 'Registros de frente sin un inicio válido',
      futureStart: 'Registros de frente que empiezan en el futuro',
      noEnd: 'Registros de frente pasados sin final',
      noLength: 'Registros de frente que terminan antes de empezar o al empezar',
      openNoLength: 'Frentes en curso que tendrían que terminar al empezar',
      switchCovered: 'Cambios de una época que ya cubren los registros de frente del archivo',
      commentOfNothing: 'Comentarios cuyo registro de frente falta o queda sin usar',
      noText: 'Notas y mensajes sin texto',
      noChannel: 'Mensajes de un canal eliminado',
      voteOfNobody: 'Votos de alguien que no está en el archivo',
      voteForNothing: 'Votos por una opción eliminada',
      extraVote: 'Votos adicionales de la misma persona en una encuesta',
      photoOfMatched: 'Fotos de perfiles que ya están aquí y no cambian',
      sameReminderTime: 'Recordatorios con la misma hora y los mismos días que otro',
    },
    repaired: {
      unnamed: 'Nombres vacíos que pasan a ser «Sin nombre»',
      nameCut: 'Nombres recortados a 80 caracteres; se guarda el nombre completo',
      statusCut: 'Estados recortados a 60 caracteres y guardados enteros en las notas',
      placeholder: 'Perfiles archivados en lugar de quienes ya no están en el archivo',
      groupAtTop:
        'Grupos movidos al primer nivel porque el grupo que los contenía falta o está dentro de ellos',
      deadGroupMember:
        'Pertenencias a grupos que se quitan porque esa persona no está en el archivo',
      secondOpen: 'Frentes en curso terminados donde empieza el siguiente de la misma persona',
      openEnded: 'Frentes en curso del archivo que llegan como terminados',
      noDate: 'Textos sin fecha, que reciben la del archivo',
      lostRecipient: 'Notas para alguien que no está en el archivo, ahora para todo el sistema',
      futureEnd:
        'Registros de frente que terminaban en el futuro, recortados a la fecha del archivo',
      replyToNothing:
        'Respuestas a un mensaje que no está en el archivo, guardadas como mensajes normales',
    },
    left: {
      emptyFields: 'Campos personalizados que nadie ha rellenado',
      textOfMatchedProfile: 'Detalles de perfiles que ya están aquí y no cambian',
      textOfMatchedEntry: 'Estados y notas de registros de frente que ya están aquí y no cambian',
    },
    notices: {
      privateWriting:
        'Lo que estaba bloqueado o era privado en la otra app quedará a la vista de todo tu sistema.',
      matchedStandIn:
        'Alguien de este archivo está aquí como un perfil sin nombre propio, que no cambia. Para traer su perfil, elige «$t(importFlow.match.addAsNew)».',
      lostCharacters:
        'Algunos caracteres de este archivo no se pueden leer y se verán como �. Si se volvió a guardar con un editor, usa el archivo original.',
      remindersOff:
        'Los recordatorios llegan desactivados y solo con sus horas. Puedes activarlos en Recordatorios.',
    },
    errors: {
      cancelled: 'Cancelado. No se cambió nada.',
      photosNeedData:
        'Ninguna de estas fotos es de un perfil de aquí. Importa primero el archivo de datos de Simply Plural y luego las fotos.',
      planChanged:
        'Algo cambió aquí desde la vista previa, así que no se importó nada. Revisa de nuevo la vista previa.',
      frontUnanswered: 'Elige primero qué frente conservar.',
      nothingToReplaceWith: 'Este archivo no contiene nada con lo que reemplazar lo que hay aquí.',
      exportTooLarge:
        'Esta exportación superaría los 200 MB, más de lo que Porch puede volver a leer, así que no se creó. Prueba sin fotos.',
    },
  },
  de: {
    names: {
      unnamed: 'Ohne Namen',
      unknownMember: '{{Member}} ohne Profil',
      asleep: 'Schlaf',
    },
    types: {
      members: '{{Members}}',
      customFronts: 'Custom-Fronts',
      photos: 'Fotos',
      groups: 'Gruppen',
      frontEntries: 'Front-Einträge',
      notes: 'Notizen',
      chatChannels: 'Chat-Kanäle',
      chatMessages: 'Chat-Nachrichten',
      journalEntries: 'Tagebuch-Einträge',
      polls: 'Umfragen',
      reminders: 'Erinnerungen',
    },
    skipped: {
      unreadable: 'Daten, die nicht lesbar waren',
      deleted: 'In der anderen App gelöscht',
      deletedField: 'Werte gelöschter eigener Felder',
      photoMissing: 'Fotos, die nicht in der Datei sind',
      photoUnreadable: 'Fotos, die nicht lesbar waren',
      photoTooLarge: 'Fotos über 20 MB',
      photoOfNobody: 'Fotos, die zu keinem Profil hier gehören',
      repeated: 'Daten, die doppelt in der Datei stehen',
      frontOfNobody: 'Front-Einträge, die niemanden nennen',
      noStart: 'Front-Einträge ohne brauchbaren Beginn',
      futureStart: 'Front-Einträge, die in der Zukunft beginnen',
      noEnd: 'Vergangene Front-Einträge ohne Ende',
      noLength: 'Front-Einträge, die vor oder mit ihrem Beginn enden',
      openNoLength: 'Laufende Fronts, die mit ihrem Beginn enden müssten',
      switchCovered: 'Wechsel aus einer Zeit, die die Front-Einträge der Datei abdecken',
      commentOfNothing: 'Kommentare, deren Front-Eintrag fehlt oder übersprungen wurde',
      noText: 'Notizen und Nachrichten ohne Text',
      noChannel: 'Nachrichten aus einem gelöschten Kanal',
      voteOfNobody: 'Stimmen einer Person, die nicht in der Datei steht',
      voteForNothing: 'Stimmen für eine entfernte Option',
      extraVote: 'Weitere Stimmen derselben Person in einer Umfrage',
      photoOfMatched: 'Fotos von Profilen, die schon hier sind und unverändert bleiben',
      sameReminderTime: 'Erinnerungen mit derselben Uhrzeit und denselben Tagen wie eine andere',
    },
    repaired: {
      unnamed: 'Leere Namen, die zu „Ohne Namen“ wurden',
      nameCut: 'Auf 80 Zeichen gekürzte Namen; der ganze Name bleibt erhalten',
      statusCut: 'Auf 60 Zeichen gekürzte Status, die ganz in den Notizen stehen',
      placeholder: 'Archivierte Platzhalter für alle, die nicht mehr in der Datei stehen',
      groupAtTop: 'Gruppen, die nach oben rücken, weil ihre Obergruppe fehlt oder in ihnen liegt',
      deadGroupMember:
        'Gruppenzugehörigkeiten, die entfallen, weil die Person nicht in der Datei steht',
      secondOpen: 'Laufende Fronts, die enden, wo die nächste derselben Person beginnt',
      openEnded: 'Laufende Fronts der Datei, die beendet übernommen werden',
      noDate: 'Texte ohne Datum, die das Datum der Datei erhalten',
      lostRecipient: 'Notizen an eine Person, die nicht in der Datei steht, jetzt an alle',
      futureEnd: 'Front-Einträge mit Ende in der Zukunft, auf den Zeitpunkt der Datei gekürzt',
      replyToNothing:
        'Antworten auf eine Nachricht, die nicht in der Datei ist, als normale Nachrichten übernommen',
    },
    left: {
      emptyFields: 'Eigene Felder, die niemand ausgefüllt hat',
      textOfMatchedProfile: 'Angaben zu Profilen, die schon hier sind und unverändert bleiben',
      textOfMatchedEntry:
        'Status und Notizen von Front-Einträgen, die schon hier sind und unverändert bleiben',
    },
    notices: {
      privateWriting:
        'Was in der anderen App gesperrt oder privat war, können hier alle in deinem System lesen.',
      matchedStandIn:
        'Jemand aus dieser Datei ist hier als Profil ohne eigenen Namen, das unverändert bleibt. Um das richtige Profil zu übernehmen, wähle „$t(importFlow.match.addAsNew)“.',
      lostCharacters:
        'Einige Zeichen in dieser Datei sind nicht lesbar und erscheinen als �. Wenn sie in einem Editor neu gespeichert wurde, nimm die Originaldatei.',
      remindersOff:
        'Erinnerungen werden ausgeschaltet und nur mit ihren Zeiten übernommen. Du kannst sie unter Erinnerungen einschalten.',
    },
    errors: {
      cancelled: 'Abgebrochen. Es wurde nichts geändert.',
      photosNeedData:
        'Keines dieser Fotos gehört zu einem Profil hier. Importiere zuerst die Datendatei von Simply Plural, dann die Fotos.',
      planChanged:
        'Seit der Vorschau hat sich hier etwas geändert, daher wurde nichts importiert. Bitte prüfe die Vorschau noch einmal.',
      frontUnanswered: 'Wähle zuerst, welche Front bleiben soll.',
      nothingToReplaceWith: 'Diese Datei enthält nichts, was das Vorhandene ersetzen könnte.',
      exportTooLarge:
        'Dieser Export wäre größer als 200 MB und damit mehr, als Porch wieder einlesen kann. Er wurde nicht erstellt. Versuche es ohne Fotos.',
    },
  },
  fr: {
    names: {
      unnamed: 'Sans nom',
      unknownMember: '{{Member}} sans profil',
      asleep: 'Sommeil',
    },
    types: {
      members: '{{Members}}',
      customFronts: 'Fronts personnalisés',
      photos: 'Photos',
      groups: 'Groupes',
      frontEntries: 'Entrées de front',
      notes: 'Notes',
      chatChannels: 'Salons de discussion',
      chatMessages: 'Messages de discussion',
      journalEntries: 'Entrées de journal',
      polls: 'Sondages',
      reminders: 'Rappels',
    },
    skipped: {
      unreadable: 'Données illisibles',
      deleted: 'Éléments supprimés dans l’autre appli',
      deletedField: 'Valeurs de champs personnalisés supprimés',
      photoMissing: 'Photos absentes du fichier',
      photoUnreadable: 'Photos illisibles',
      photoTooLarge: 'Photos de plus de 20 Mo',
      photoOfNobody: 'Photos qui ne correspondent à aucun profil ici',
      repeated: 'Données en double dans le fichier',
      frontOfNobody: 'Entrées de front qui ne nomment personne',
      noStart: 'Entrées de front sans début utilisable',
      futureStart: 'Entrées de front qui commencent dans le futur',
      noEnd: 'Entrées de front passées sans fin',
      noLength: 'Entrées de front qui finissent avant ou dès leur début',
      openNoLength: 'Fronts en cours qui devraient finir dès leur début',
      switchCovered: 'Switchs d’une période couverte par les entrées de front du fichier',
      commentOfNothing: 'Commentaires dont l’entrée de front manque ou est laissée de côté',
      noText: 'Notes et messages sans texte',
      noChannel: 'Messages d’un salon supprimé',
      voteOfNobody: 'Votes d’une personne absente du fichier',
      voteForNothing: 'Votes pour une option supprimée',
      extraVote: 'Votes supplémentaires d’une même personne dans un sondage',
      photoOfMatched: 'Photos de profils déjà présents, qui restent inchangés',
      sameReminderTime: 'Rappels à la même heure et aux mêmes jours qu’un autre',
    },
    repaired: {
      unnamed: 'Noms vides devenus « Sans nom »',
      nameCut: 'Noms coupés à 80 caractères, le nom complet étant conservé',
      statusCut: 'Statuts coupés à 60 caractères et gardés en entier dans les notes',
      placeholder: 'Profils archivés à la place de personnes qui ne sont plus dans le fichier',
      groupAtTop:
        'Groupes placés au premier niveau, car le groupe qui les contenait manque ou se trouve en eux',
      deadGroupMember: 'Appartenances à des groupes retirées, la personne étant absente du fichier',
      secondOpen: 'Fronts en cours terminés là où commence le suivant de la même personne',
      openEnded: 'Fronts en cours du fichier importés comme terminés',
      noDate: 'Textes sans date, datés comme le fichier',
      lostRecipient: 'Notes pour une personne absente du fichier, désormais pour tout le monde',
      futureEnd: 'Entrées de front finissant dans le futur, ramenées à la date du fichier',
      replyToNothing: 'Réponses à un message absent du fichier, gardées comme messages ordinaires',
    },
    left: {
      emptyFields: 'Champs personnalisés que personne n’a remplis',
      textOfMatchedProfile: 'Détails de profils déjà présents, qui restent inchangés',
      textOfMatchedEntry:
        'Statuts et notes d’entrées de front déjà présentes, qui restent inchangées',
    },
    notices: {
      privateWriting:
        'Ce qui était verrouillé ou privé dans l’autre appli sera lisible par tout ton système.',
      matchedStandIn:
        'Une personne de ce fichier est ici sous un profil sans nom, qui reste inchangé. Pour importer son vrai profil, choisis « $t(importFlow.match.addAsNew) ».',
      lostCharacters:
        'Certains caractères de ce fichier sont illisibles et s’afficheront comme �. S’il a été réenregistré dans un éditeur, utilise le fichier d’origine.',
      remindersOff:
        'Les rappels arrivent désactivés, avec leurs horaires seulement. Tu peux les activer dans Rappels.',
    },
    errors: {
      cancelled: 'Annulé. Rien n’a été modifié.',
      photosNeedData:
        'Aucune de ces photos ne correspond à un profil ici. Importe d’abord le fichier de données de Simply Plural, puis les photos.',
      planChanged:
        'Quelque chose a changé ici depuis l’aperçu, donc rien n’a été importé. Vérifie à nouveau l’aperçu.',
      frontUnanswered: 'Choisis d’abord quel front garder.',
      nothingToReplaceWith: 'Ce fichier ne contient rien pour remplacer ce qui est ici.',
      exportTooLarge:
        'Cet export dépasserait 200 Mo, plus que ce que Porch peut relire. Il n’a pas été créé. Essaie sans les photos.',
    },
  },
  'pt-BR': {
    names: {
      unnamed: 'Sem nome',
      unknownMember: '{{Member}} sem perfil',
      asleep: 'Dormindo',
    },
    types: {
      members: '{{Members}}',
      customFronts: 'Fronts personalizados',
      photos: 'Fotos',
      groups: 'Grupos',
      frontEntries: 'Registros de front',
      notes: 'Recados',
      chatChannels: 'Canais de chat',
      chatMessages: 'Mensagens de chat',
      journalEntries: 'Anotações do diário',
      polls: 'Enquetes',
      reminders: 'Lembretes',
    },
    skipped: {
      unreadable: 'Dados que não puderam ser lidos',
      deleted: 'Itens excluídos no outro app',
      deletedField: 'Valores de campos personalizados excluídos',
      photoMissing: 'Fotos que não estão no arquivo',
      photoUnreadable: 'Fotos que não puderam ser lidas',
      photoTooLarge: 'Fotos com mais de 20 MB',
      photoOfNobody: 'Fotos que não pertencem a nenhum perfil daqui',
      repeated: 'Dados repetidos no arquivo',
      frontOfNobody: 'Registros de front que não citam ninguém',
      noStart: 'Registros de front sem início válido',
      futureStart: 'Registros de front que começam no futuro',
      noEnd: 'Registros de front passados sem fim',
      noLength: 'Registros de front que terminam antes ou no momento em que começam',
      openNoLength: 'Fronts em andamento que teriam de terminar ao começar',
      switchCovered: 'Trocas de um período que os registros de front do arquivo já cobrem',
      commentOfNothing: 'Comentários cujo registro de front falta ou ficou de fora',
      noText: 'Recados e mensagens sem texto',
      noChannel: 'Mensagens de um canal excluído',
      voteOfNobody: 'Votos de alguém que não está no arquivo',
      voteForNothing: 'Votos em uma opção removida',
      extraVote: 'Votos adicionais da mesma pessoa em uma enquete',
      photoOfMatched: 'Fotos de perfis que já estão aqui e ficam como estão',
      sameReminderTime: 'Lembretes com o mesmo horário e os mesmos dias que outro',
    },
    repaired: {
      unnamed: 'Nomes vazios que viraram “Sem nome”',
      nameCut: 'Nomes cortados em 80 caracteres, com o nome completo guardado',
      statusCut: 'Status cortados em 60 caracteres e guardados inteiros nas notas',
      placeholder: 'Perfis arquivados no lugar de quem não está mais no arquivo',
      groupAtTop:
        'Grupos movidos para o primeiro nível porque o grupo que os continha falta ou está dentro deles',
      deadGroupMember: 'Participações em grupos removidas porque a pessoa não está no arquivo',
      secondOpen: 'Fronts em andamento encerrados onde começa o próximo da mesma pessoa',
      openEnded: 'Fronts em andamento do arquivo que chegam encerrados',
      noDate: 'Textos sem data, que recebem a data do arquivo',
      lostRecipient: 'Recados para alguém que não está no arquivo, agora para todo mundo',
      futureEnd: 'Registros de front que terminavam no futuro, cortados na data do arquivo',
      replyToNothing:
        'Respostas a uma mensagem que não está no arquivo, mantidas como mensagens comuns',
    },
    left: {
      emptyFields: 'Campos personalizados que ninguém preencheu',
      textOfMatchedProfile: 'Detalhes de perfis que já estão aqui e ficam como estão',
      textOfMatchedEntry:
        'Status e notas de registros de front que já estão aqui e ficam como estão',
    },
    notices: {
      privateWriting:
        'O que estava bloqueado ou era privado no outro app ficará visível para todo o seu sistema.',
      matchedStandIn:
        'Alguém deste arquivo está aqui como um perfil sem nome próprio, que fica como está. Para trazer o perfil dessa pessoa, escolha “$t(importFlow.match.addAsNew)”.',
      lostCharacters:
        'Alguns caracteres deste arquivo não podem ser lidos e vão aparecer como �. Se ele foi salvo de novo em um editor, use o arquivo original.',
      remindersOff:
        'Os lembretes chegam desativados, só com os horários. Você pode ativá-los em Lembretes.',
    },
    errors: {
      cancelled: 'Cancelado. Nada foi alterado.',
      photosNeedData:
        'Nenhuma destas fotos pertence a um perfil daqui. Importe primeiro o arquivo de dados do Simply Plural e depois as fotos.',
      planChanged:
        'Algo mudou aqui desde a prévia, então nada foi importado. Confira a prévia de novo.',
      frontUnanswered: 'Escolha primeiro qual front manter.',
      nothingToReplaceWith: 'Este arquivo não contém nada para substituir o que está aqui.',
      exportTooLarge:
        'Esta exportação passaria de 200 MB, mais do que o Porch consegue ler de volta, então não foi criada. Tente sem as fotos.',
    },
  },
});
