import { defineMessages } from './messages';

/** What the reader of one app's files has to say in the preview. */
export const formatFindings = defineMessages({
  en: {
    skipped: {
      otherTables: 'Tables that Porch doesn’t recognise, or that the zip holds twice',
      valueOfNobody: 'Custom field values of someone who is not in the file',
      voteWithoutVoter: 'Votes that the file only counts, without saying whose',
      unmatchedPluralKitId: 'Fronters named only by a PluralKit ID that nobody in the file has',
      encryptedMessages: 'Chat messages that Simply Plural encrypted',
      encryptedWishes: 'Wishes that Lighthouse exported still encrypted',
    },
    left: {
      savedChoices: 'Saved moods and places to choose from',
      linkedImages: 'Pictures that are only a link, which Porch never fetches',
      banners: 'Banners and other pictures',
      friends: 'Friends',
      privacy: 'Privacy and sharing settings',
      reminders: 'Reminders that are not daily or weekly',
      habits: 'Habits',
      relationships: 'Relationships',
      attachments: 'Attachments',
      reactions: 'Reactions to messages',
      replyLinks: 'Links from replies on a board to their posts',
      chatCategories: 'Chat categories',
      channelDescriptions: 'Descriptions of channels',
      other: 'Other data that Porch has no place for',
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
      groupTags: 'Tags of groups',
      groupNames: 'Display names of groups',
      filters: 'Saved filters',
      undelivered: 'Messages to friends that were never delivered',
      reminderWords: 'The wording of reminders',
      systemDetails: 'The system’s own tag, pronouns or display name',
      tagDescriptions: 'Descriptions of roles and tags',
      textStyling: 'Fonts and other settings at the top of a text',
      vaults: 'Entries in vaults, which may hold passwords',
    },
    notices: {
      chooseZip:
        'This file names photos but doesn’t hold them. If you have the zip export with images, choose that instead.',
      pluralSpaceNesting:
        'This PluralSpace export doesn’t say which groups sit inside others. Its OpenPlural export does.',
      tupperboxHoldsLittle:
        'A Tupperbox export has no front history, colours or custom fields, and its pictures are only links. Nothing is wrong with your file.',
      notInOctoconFile:
        'Octocon left journals, friends and the primary fronter out of its export, and also who was archived, pinned or untracked.',
      fullFileBringsMore:
        'This is the file that Octocon made for PluralKit. If you also have octocon_export_full.json, choose that: it brings front history, custom fields and polls too.',
      encryptedChat:
        'Until March 2026, Simply Plural exported chat under a key that only its server had, so no app can read those messages. The channels still come over.',
      photosComeApart:
        'Simply Plural gave photos as a second file. If you have it, you can add them after this import, or any time later.',
      lighthouseHoldsNoFronts:
        'A Lighthouse export has no front history, uploaded pictures or safety plan. Nothing is wrong with your file.',
    },
    refusals: {
      sheafOtherDownload:
        'This is Sheaf’s account data or front history, which holds no profiles. Choose Sheaf’s data export instead.',
      ampersandTooOld:
        'It comes from one of Ampersand’s earliest versions. Export again from a newer Ampersand.',
      lighthouseOneTable:
        'This is one table of a Lighthouse export. Choose the zip that holds all of them.',
      brokenTable:
        'A quotation mark in {{name}} never closes, so its rows can’t be told apart. Try an untouched copy.',
    },
  },
  es: {
    skipped: {
      otherTables: 'Tablas que Porch no reconoce o que el zip contiene dos veces',
      valueOfNobody: 'Valores de campos personalizados de alguien que no está en el archivo',
      voteWithoutVoter: 'Votos que el archivo solo cuenta, sin decir de quién son',
      unmatchedPluralKitId:
        'Personas al frente indicadas solo por un ID de PluralKit que nadie tiene en el archivo',
      encryptedMessages: 'Mensajes de chat que Simply Plural cifró',
      encryptedWishes: 'Deseos que Lighthouse exportó aún cifrados',
    },
    left: {
      savedChoices: 'Estados de ánimo y lugares guardados para elegir',
      linkedImages: 'Imágenes que son solo un enlace, que Porch nunca descarga',
      banners: 'Banners y otras imágenes',
      friends: 'Amistades',
      privacy: 'Ajustes de privacidad y de uso compartido',
      reminders: 'Recordatorios que no son diarios ni semanales',
      habits: 'Hábitos',
      relationships: 'Relaciones',
      attachments: 'Archivos adjuntos',
      reactions: 'Reacciones a mensajes',
      replyLinks: 'Enlaces de las respuestas de un tablón a sus publicaciones',
      chatCategories: 'Categorías del chat',
      channelDescriptions: 'Descripciones de canales',
      other: 'Otros datos que no tienen lugar en Porch',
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
      groupTags: 'Etiquetas de grupos',
      groupNames: 'Nombres visibles de grupos',
      filters: 'Filtros guardados',
      undelivered: 'Mensajes a amistades que nunca se entregaron',
      reminderWords: 'El texto de los recordatorios',
      systemDetails: 'La etiqueta, los pronombres o el nombre visible del sistema',
      tagDescriptions: 'Descripciones de roles y etiquetas',
      textStyling: 'Fuentes y otros ajustes al inicio de un texto',
      vaults: 'Entradas de bóvedas, que pueden contener contraseñas',
    },
    notices: {
      chooseZip:
        'Este archivo menciona fotos, pero no las contiene. Si tienes la exportación en zip con imágenes, elige esa.',
      pluralSpaceNesting:
        'Esta exportación de PluralSpace no indica qué grupos están dentro de otros. Su exportación OpenPlural sí.',
      tupperboxHoldsLittle:
        'Una exportación de Tupperbox no tiene historial del frente, colores ni campos personalizados, y sus imágenes son solo enlaces. Tu archivo está bien.',
      notInOctoconFile:
        'Octocon no incluyó en su exportación los diarios, las amistades ni quién estaba en el frente principal, y tampoco qué perfiles estaban archivados, fijados o sin seguimiento.',
      fullFileBringsMore:
        'Este es el archivo que Octocon hizo para PluralKit. Si también tienes octocon_export_full.json, elige ese: trae además el historial del frente, los campos personalizados y las encuestas.',
      encryptedChat:
        'Hasta marzo de 2026, Simply Plural exportaba el chat con una clave que solo tenía su servidor, así que ninguna app puede leer esos mensajes. Los canales sí se importan.',
      photosComeApart:
        'Simply Plural entregaba las fotos en un segundo archivo. Si lo tienes, puedes añadirlas después de esta importación o más adelante.',
      lighthouseHoldsNoFronts:
        'Una exportación de Lighthouse no tiene historial de frente, imágenes subidas ni plan de seguridad. Tu archivo está bien.',
    },
    refusals: {
      sheafOtherDownload:
        'Son los datos de la cuenta o el historial del frente de Sheaf, que no incluyen perfiles. Elige la exportación de datos de Sheaf.',
      ampersandTooOld:
        'Viene de una de las primeras versiones de Ampersand. Vuelve a exportar desde una versión más reciente.',
      lighthouseOneTable:
        'Esta es una sola tabla de una exportación de Lighthouse. Elige el zip que las contiene todas.',
      brokenTable:
        'Unas comillas de {{name}} no se cierran, así que no se distinguen sus filas. Prueba con una copia sin modificar.',
    },
  },
  de: {
    skipped: {
      otherTables: 'Tabellen, die Porch nicht erkennt oder die das Zip doppelt enthält',
      valueOfNobody: 'Werte eigener Felder einer Person, die nicht in der Datei ist',
      voteWithoutVoter: 'Stimmen, die die Datei nur zählt, ohne zu sagen, von wem',
      unmatchedPluralKitId:
        'Personen in der Front, die nur mit einer PluralKit-ID genannt sind, die niemand in der Datei hat',
      encryptedMessages: 'Chat-Nachrichten, die Simply Plural verschlüsselt hat',
      encryptedWishes: 'Wünsche, die Lighthouse noch verschlüsselt exportiert hat',
    },
    left: {
      savedChoices: 'Gespeicherte Stimmungen und Orte zur Auswahl',
      linkedImages: 'Bilder, die nur ein Link sind und die Porch nie abruft',
      banners: 'Banner und andere Bilder',
      friends: 'Freundschaften',
      privacy: 'Einstellungen zu Privatsphäre und Teilen',
      reminders: 'Erinnerungen, die weder täglich noch wöchentlich sind',
      habits: 'Gewohnheiten',
      relationships: 'Beziehungen',
      attachments: 'Anhänge',
      reactions: 'Reaktionen auf Nachrichten',
      replyLinks: 'Verweise von Antworten auf einer Pinnwand zu ihren Beiträgen',
      chatCategories: 'Chat-Kategorien',
      channelDescriptions: 'Beschreibungen von Kanälen',
      other: 'Andere Daten, für die Porch keinen Platz hat',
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
      groupTags: 'Tags von Gruppen',
      groupNames: 'Anzeigenamen von Gruppen',
      filters: 'Gespeicherte Filter',
      undelivered: 'Nachrichten an Befreundete, die nie zugestellt wurden',
      reminderWords: 'Der Wortlaut von Erinnerungen',
      systemDetails: 'Tag, Pronomen oder Anzeigename des Systems',
      tagDescriptions: 'Beschreibungen von Rollen und Tags',
      textStyling: 'Schriften und andere Einstellungen am Anfang eines Textes',
      vaults: 'Einträge in Tresoren, die Passwörter enthalten können',
    },
    notices: {
      chooseZip:
        'Diese Datei nennt Fotos, enthält sie aber nicht. Wenn du den Zip-Export mit Bildern hast, wähle lieber den.',
      pluralSpaceNesting:
        'Dieser PluralSpace-Export sagt nicht, welche Gruppen in anderen liegen. Der OpenPlural-Export der App tut das.',
      tupperboxHoldsLittle:
        'Ein Tupperbox-Export enthält keinen Front-Verlauf, keine Farben und keine eigenen Felder, und seine Bilder sind nur Links. Mit deiner Datei ist alles in Ordnung.',
      notInOctoconFile:
        'Octocon hat Tagebücher, Freundschaften und die Hauptfront nicht exportiert, auch nicht, wer archiviert, angeheftet oder nicht erfasst war.',
      fullFileBringsMore:
        'Das ist die Datei, die Octocon für PluralKit erstellt hat. Wenn du auch octocon_export_full.json hast, wähle diese: Sie bringt auch Front-Verlauf, eigene Felder und Umfragen mit.',
      encryptedChat:
        'Bis März 2026 hat Simply Plural den Chat mit einem Schlüssel exportiert, den nur sein Server hatte. Deshalb kann keine App diese Nachrichten lesen. Die Kanäle kommen trotzdem mit.',
      photosComeApart:
        'Simply Plural hat Fotos als zweite Datei ausgegeben. Wenn du sie hast, kannst du die Fotos nach diesem Import oder jederzeit später hinzufügen.',
      lighthouseHoldsNoFronts:
        'Ein Lighthouse-Export enthält keinen Front-Verlauf, keine hochgeladenen Bilder und keinen Sicherheitsplan. Mit deiner Datei ist alles in Ordnung.',
    },
    refusals: {
      sheafOtherDownload:
        'Das sind Sheafs Kontodaten oder der Front-Verlauf, ohne Profile. Wähle stattdessen den Datenexport von Sheaf.',
      ampersandTooOld:
        'Die Datei stammt aus einer der frühesten Versionen von Ampersand. Exportiere noch einmal mit einer neueren.',
      lighthouseOneTable:
        'Das ist eine einzelne Tabelle eines Lighthouse-Exports. Wähle das Zip, das alle enthält.',
      brokenTable:
        'In {{name}} wird ein Anführungszeichen nie geschlossen, daher lassen sich die Zeilen nicht trennen. Versuche es mit einer unveränderten Kopie.',
    },
  },
  fr: {
    skipped: {
      otherTables: 'Tableaux que Porch ne reconnaît pas ou que le zip contient deux fois',
      valueOfNobody: 'Valeurs de champs personnalisés d’une personne absente du fichier',
      voteWithoutVoter: 'Votes que le fichier compte sans dire de qui ils sont',
      unmatchedPluralKitId:
        'Personnes au front désignées par un identifiant PluralKit que personne n’a dans le fichier',
      encryptedMessages: 'Messages de discussion chiffrés par Simply Plural',
      encryptedWishes: 'Souhaits que Lighthouse a exportés encore chiffrés',
    },
    left: {
      savedChoices: 'Humeurs et lieux enregistrés comme choix',
      linkedImages: 'Images qui ne sont qu’un lien, que Porch ne télécharge jamais',
      banners: 'Bannières et autres images',
      friends: 'Amitiés',
      privacy: 'Réglages de confidentialité et de partage',
      reminders: 'Rappels ni quotidiens ni hebdomadaires',
      habits: 'Habitudes',
      relationships: 'Relations',
      attachments: 'Pièces jointes',
      reactions: 'Réactions aux messages',
      replyLinks: 'Liens entre les réponses d’un tableau et leurs messages',
      chatCategories: 'Catégories de discussion',
      channelDescriptions: 'Descriptions des salons',
      other: 'Autres données sans équivalent dans Porch',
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
      groupTags: 'Étiquettes des groupes',
      groupNames: 'Noms affichés des groupes',
      filters: 'Filtres enregistrés',
      undelivered: 'Messages à des proches jamais distribués',
      reminderWords: 'Le texte des rappels',
      systemDetails: 'Le tag, les pronoms ou le nom affiché du système',
      tagDescriptions: 'Descriptions des rôles et des étiquettes',
      textStyling: 'Polices et autres réglages en tête d’un texte',
      vaults: 'Entrées de coffres, qui peuvent contenir des mots de passe',
    },
    notices: {
      chooseZip:
        'Ce fichier mentionne des photos sans les contenir. Si tu as l’export zip avec les images, choisis-le plutôt.',
      pluralSpaceNesting:
        'Cet export PluralSpace n’indique pas quels groupes sont dans d’autres. Son export OpenPlural le fait.',
      tupperboxHoldsLittle:
        'Un export Tupperbox n’a ni historique de front, ni couleurs, ni champs personnalisés, et ses images ne sont que des liens. Ton fichier n’a aucun problème.',
      notInOctoconFile:
        'L’export d’Octocon ne contient ni les journaux, ni les amitiés, ni le front principal. Il ne dit pas non plus quels profils étaient archivés, épinglés ou non suivis.',
      fullFileBringsMore:
        'C’est le fichier qu’Octocon a créé pour PluralKit. Si tu as aussi octocon_export_full.json, choisis-le : il apporte en plus l’historique de front, les champs personnalisés et les sondages.',
      encryptedChat:
        'Jusqu’en mars 2026, Simply Plural exportait les discussions avec une clé que seul son serveur possédait : aucune appli ne peut donc lire ces messages. Les salons sont quand même importés.',
      photosComeApart:
        'Simply Plural fournissait les photos dans un second fichier. Si tu l’as, tu peux les ajouter après cet import ou plus tard.',
      lighthouseHoldsNoFronts:
        'Un export Lighthouse n’a ni historique de front, ni images envoyées, ni plan de sécurité. Ton fichier n’a aucun problème.',
    },
    refusals: {
      sheafOtherDownload:
        'Ce sont les données de compte ou l’historique de front de Sheaf, sans les profils. Choisis plutôt l’export de données de Sheaf.',
      ampersandTooOld:
        'Il vient d’une des toutes premières versions d’Ampersand. Refais l’export depuis une version plus récente.',
      lighthouseOneTable:
        'Ceci est un seul tableau d’un export Lighthouse. Choisis le zip qui les contient tous.',
      brokenTable:
        'Un guillemet de {{name}} ne se ferme jamais, ses lignes ne peuvent donc pas être séparées. Essaie une copie intacte.',
    },
  },
  'pt-BR': {
    skipped: {
      otherTables: 'Tabelas que o Porch não reconhece ou que o zip contém duas vezes',
      valueOfNobody: 'Valores de campos personalizados de alguém que não está no arquivo',
      voteWithoutVoter: 'Votos que o arquivo só conta, sem dizer de quem são',
      unmatchedPluralKitId:
        'Pessoas no front indicadas só por um ID do PluralKit que ninguém tem no arquivo',
      encryptedMessages: 'Mensagens de chat que o Simply Plural criptografou',
      encryptedWishes: 'Desejos que o Lighthouse exportou ainda criptografados',
    },
    left: {
      savedChoices: 'Humores e lugares salvos para escolher',
      linkedImages: 'Imagens que são só um link, que o Porch nunca baixa',
      banners: 'Banners e outras imagens',
      friends: 'Amizades',
      privacy: 'Configurações de privacidade e compartilhamento',
      reminders: 'Lembretes que não são diários nem semanais',
      habits: 'Hábitos',
      relationships: 'Relações',
      attachments: 'Anexos',
      reactions: 'Reações a mensagens',
      replyLinks: 'Ligações das respostas de um mural às suas publicações',
      chatCategories: 'Categorias do chat',
      channelDescriptions: 'Descrições de canais',
      other: 'Outros dados que não têm lugar no Porch',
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
      groupTags: 'Tags de grupos',
      groupNames: 'Nomes de exibição de grupos',
      filters: 'Filtros salvos',
      undelivered: 'Mensagens para amizades que nunca foram entregues',
      reminderWords: 'O texto dos lembretes',
      systemDetails: 'A tag, os pronomes ou o nome de exibição do sistema',
      tagDescriptions: 'Descrições de funções e tags',
      textStyling: 'Fontes e outros ajustes no início de um texto',
      vaults: 'Itens de cofres, que podem conter senhas',
    },
    notices: {
      chooseZip:
        'Este arquivo cita fotos, mas não as contém. Se você tiver a exportação em zip com imagens, escolha essa.',
      pluralSpaceNesting:
        'Esta exportação do PluralSpace não diz quais grupos ficam dentro de outros. A exportação OpenPlural dele diz.',
      tupperboxHoldsLittle:
        'Uma exportação do Tupperbox não tem histórico de front, cores nem campos personalizados, e as imagens são só links. Não há nada de errado com o seu arquivo.',
      notInOctoconFile:
        'O Octocon deixou fora da exportação os diários, as amizades e o front principal, e também quais perfis estavam arquivados, fixados ou sem registro.',
      fullFileBringsMore:
        'Este é o arquivo que o Octocon fez para o PluralKit. Se você também tiver o octocon_export_full.json, escolha esse: ele traz também histórico de front, campos personalizados e enquetes.',
      encryptedChat:
        'Até março de 2026, o Simply Plural exportava o chat com uma chave que só o servidor dele tinha, então nenhum app consegue ler essas mensagens. Os canais vêm mesmo assim.',
      photosComeApart:
        'O Simply Plural entregava as fotos em um segundo arquivo. Se você o tiver, pode adicioná-las depois desta importação ou quando quiser.',
      lighthouseHoldsNoFronts:
        'Uma exportação do Lighthouse não tem histórico de front, imagens enviadas nem plano de segurança. Não há nada de errado com o seu arquivo.',
    },
    refusals: {
      sheafOtherDownload:
        'Estes são os dados da conta ou o histórico de front do Sheaf, que não têm perfis. Escolha a exportação de dados do Sheaf.',
      ampersandTooOld:
        'Ele vem de uma das primeiras versões do Ampersand. Exporte de novo em uma versão mais recente.',
      lighthouseOneTable:
        'Esta é só uma tabela de uma exportação do Lighthouse. Escolha o zip que contém todas.',
      brokenTable:
        'Umas aspas em {{name}} nunca se fecham, então não dá para separar as linhas. Tente uma cópia sem alterações.',
    },
  },
});
