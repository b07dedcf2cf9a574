import { defineMessages } from './messages';

export const formats = defineMessages({
  en: {
    unreadable: 'This file could not be read',
    causes: {
      empty: 'The file is empty. If it is stored in a cloud, download it to this device first.',
      notJson: 'It is not JSON, a zip or another kind of export that Porch knows.',
      brokenJson:
        'It begins as JSON but is not valid JSON. It may have been edited. Try an untouched copy.',
      cutShort:
        'The file is cut short. A download or copy may have stopped early. Try another copy if you have one.',
      damaged: 'The file is damaged or cut short. Try another copy if you have one.',
      unknownApp:
        'It comes from an app that Porch doesn’t know, or it is not that app’s data export.',
      unknownVersion:
        'It is a version of the {{app}} format that Porch doesn’t know yet. An update of Porch may read it.',
      needsPassphrase: 'The file is encrypted and needs its passphrase.',
      wrongPassphrase: 'The passphrase is wrong, or the file is damaged.',
      lockedZip:
        'The zip is protected with a password. Unpack it first, then choose the file inside.',
      unknownPacking:
        'The zip is packed in a way that Porch can’t open. Unpack it first, then choose the file inside.',
      jsonTooLarge: 'The file is too large: Porch reads up to {{megabytes, number}} MB of JSON.',
      archiveTooLarge:
        'The file is too large: Porch opens archives of up to {{megabytes, number}} MB.',
      unpackedTooLarge: 'The file is too large: it would unpack to more than 1 GB.',
      largerThanStated:
        'The archive unpacks to more than it says, so it is damaged or too large. Porch unpacks up to 1 GB.',
      utf16:
        'It was saved as UTF-16 (“Unicode”), probably by a text editor. Use the original file, or save it as UTF-8.',
    },
    tupperbox: {
      groupTags: 'Tags of groups',
      holdsLittle:
        'A Tupperbox export has no front history, colours or custom fields, and its pictures are only links. Nothing is wrong with your file.',
    },
    pluralkit: {
      groupNames: 'Display names of groups',
    },
    octocon: {
      notInFile:
        'Octocon left journals, friends and the primary fronter out of its export, and also who was archived, pinned or untracked.',
      fullFileBringsMore:
        'This is the file that Octocon made for PluralKit. If you also have octocon_export_full.json, choose that: it brings front history, custom fields and polls too.',
    },
    simplyPlural: {
      archivedReason: 'Archived reason',
      encryptedMessages: 'Chat messages that Simply Plural encrypted',
      encryptedChat:
        'Until March 2026, Simply Plural exported chat under a key that only its server had, so no app can read those messages. The channels still come over.',
      photosComeApart:
        'Simply Plural gave photos as a second file. If you have it, you can add them after this import, or any time later.',
      filters: 'Saved filters',
      undelivered: 'Messages to friends that were never delivered',
    },
  },
  es: {
    unreadable: 'No se pudo leer este archivo',
    causes: {
      empty: 'El archivo está vacío. Si está en la nube, descárgalo primero en este dispositivo.',
      notJson: 'No es JSON, ni un zip, ni otro tipo de exportación que Porch conozca.',
      brokenJson:
        'Empieza como JSON, pero no es JSON válido. Puede que se haya editado. Prueba con una copia sin tocar.',
      cutShort:
        'El archivo está incompleto. Puede que una descarga o copia se haya interrumpido. Prueba con otra copia si la tienes.',
      damaged: 'El archivo está dañado o incompleto. Prueba con otra copia si la tienes.',
      unknownApp:
        'Viene de una app que Porch no conoce, o no es la exportación de datos de esa app.',
      unknownVersion:
        'Es una versión del formato de {{app}} que Porch aún no conoce. Quizá una actualización de Porch pueda leerla.',
      needsPassphrase: 'El archivo está cifrado y necesita su frase de contraseña.',
      wrongPassphrase: 'La frase de contraseña no es correcta o el archivo está dañado.',
      lockedZip:
        'El zip está protegido con contraseña. Descomprímelo primero y elige el archivo que contiene.',
      unknownPacking:
        'El zip está comprimido de una forma que Porch no puede abrir. Descomprímelo primero y elige el archivo que contiene.',
      jsonTooLarge:
        'El archivo es demasiado grande: Porch lee hasta {{megabytes, number}} MB de JSON.',
      archiveTooLarge:
        'El archivo es demasiado grande: Porch abre archivos comprimidos de hasta {{megabytes, number}} MB.',
      unpackedTooLarge: 'El archivo es demasiado grande: descomprimido ocuparía más de 1 GB.',
      largerThanStated:
        'El archivo se descomprime a más de lo que indica, así que está dañado o es demasiado grande. Porch descomprime hasta 1 GB.',
      utf16:
        'Se guardó como UTF-16 («Unicode»), probablemente con un editor de texto. Usa el archivo original o guárdalo como UTF-8.',
    },
    tupperbox: {
      groupTags: 'Etiquetas de grupos',
      holdsLittle:
        'Una exportación de Tupperbox no tiene historial del frente, colores ni campos personalizados, y sus imágenes son solo enlaces. Tu archivo está bien.',
    },
    pluralkit: {
      groupNames: 'Nombres visibles de grupos',
    },
    octocon: {
      notInFile:
        'Octocon no incluyó en su exportación los diarios, las amistades ni quién estaba en el frente principal, y tampoco qué perfiles estaban archivados, fijados o sin seguimiento.',
      fullFileBringsMore:
        'Este es el archivo que Octocon hizo para PluralKit. Si también tienes octocon_export_full.json, elige ese: trae además el historial del frente, los campos personalizados y las encuestas.',
    },
    simplyPlural: {
      archivedReason: 'Motivo para archivar',
      encryptedMessages: 'Mensajes de chat que Simply Plural cifró',
      encryptedChat:
        'Hasta marzo de 2026, Simply Plural exportaba el chat con una clave que solo tenía su servidor, así que ninguna app puede leer esos mensajes. Los canales sí se importan.',
      photosComeApart:
        'Simply Plural entregaba las fotos en un segundo archivo. Si lo tienes, puedes añadirlas después de esta importación o más adelante.',
      filters: 'Filtros guardados',
      undelivered: 'Mensajes a amistades que nunca se entregaron',
    },
  },
  de: {
    unreadable: 'Diese Datei konnte nicht gelesen werden',
    causes: {
      empty:
        'Die Datei ist leer. Falls sie in einer Cloud liegt, lade sie zuerst auf dieses Gerät.',
      notJson: 'Sie ist weder JSON noch ein Zip oder eine andere Art von Export, die Porch kennt.',
      brokenJson:
        'Sie beginnt als JSON, ist aber kein gültiges JSON. Vielleicht wurde sie bearbeitet. Versuche es mit einer unveränderten Kopie.',
      cutShort:
        'Die Datei ist abgeschnitten. Vielleicht brach ein Download oder das Kopieren ab. Versuche eine andere Kopie, falls du eine hast.',
      damaged:
        'Die Datei ist beschädigt oder abgeschnitten. Versuche eine andere Kopie, falls du eine hast.',
      unknownApp:
        'Sie stammt aus einer App, die Porch nicht kennt, oder ist nicht deren Datenexport.',
      unknownVersion:
        'Es ist eine Version des {{app}}-Formats, die Porch noch nicht kennt. Ein Update von Porch kann sie vielleicht lesen.',
      needsPassphrase: 'Die Datei ist verschlüsselt und braucht ihre Passphrase.',
      wrongPassphrase: 'Die Passphrase ist falsch, oder die Datei ist beschädigt.',
      lockedZip:
        'Das Zip ist mit einem Passwort geschützt. Entpacke es zuerst und wähle dann die Datei darin.',
      unknownPacking:
        'Das Zip ist so gepackt, dass Porch es nicht öffnen kann. Entpacke es zuerst und wähle dann die Datei darin.',
      jsonTooLarge: 'Die Datei ist zu groß: Porch liest bis zu {{megabytes, number}} MB JSON.',
      archiveTooLarge: 'Die Datei ist zu groß: Porch öffnet Archive bis {{megabytes, number}} MB.',
      unpackedTooLarge: 'Die Datei ist zu groß: Entpackt wäre sie größer als 1 GB.',
      largerThanStated:
        'Das Archiv ist entpackt größer als angegeben, also beschädigt oder zu groß. Porch entpackt bis zu 1 GB.',
      utf16:
        'Sie wurde als UTF-16 („Unicode“) gespeichert, vermutlich von einem Texteditor. Nimm die Originaldatei oder speichere sie als UTF-8.',
    },
    tupperbox: {
      groupTags: 'Tags von Gruppen',
      holdsLittle:
        'Ein Tupperbox-Export enthält keinen Front-Verlauf, keine Farben und keine eigenen Felder, und seine Bilder sind nur Links. Mit deiner Datei ist alles in Ordnung.',
    },
    pluralkit: {
      groupNames: 'Anzeigenamen von Gruppen',
    },
    octocon: {
      notInFile:
        'Octocon hat Tagebücher, Freundschaften und die Hauptfront nicht exportiert, auch nicht, wer archiviert, angeheftet oder nicht erfasst war.',
      fullFileBringsMore:
        'Das ist die Datei, die Octocon für PluralKit erstellt hat. Wenn du auch octocon_export_full.json hast, wähle diese: Sie bringt auch Front-Verlauf, eigene Felder und Umfragen mit.',
    },
    simplyPlural: {
      archivedReason: 'Grund der Archivierung',
      encryptedMessages: 'Chat-Nachrichten, die Simply Plural verschlüsselt hat',
      encryptedChat:
        'Bis März 2026 hat Simply Plural den Chat mit einem Schlüssel exportiert, den nur sein Server hatte. Deshalb kann keine App diese Nachrichten lesen. Die Kanäle kommen trotzdem mit.',
      photosComeApart:
        'Simply Plural hat Fotos als zweite Datei ausgegeben. Wenn du sie hast, kannst du die Fotos nach diesem Import oder jederzeit später hinzufügen.',
      filters: 'Gespeicherte Filter',
      undelivered: 'Nachrichten an Befreundete, die nie zugestellt wurden',
    },
  },
  fr: {
    unreadable: 'Ce fichier n’a pas pu être lu',
    causes: {
      empty: 'Le fichier est vide. S’il est dans un cloud, télécharge-le d’abord sur cet appareil.',
      notJson: 'Ce n’est ni du JSON, ni un zip, ni un autre type d’export connu de Porch.',
      brokenJson:
        'Il commence comme du JSON mais n’est pas du JSON valide. Il a peut-être été modifié. Essaie une copie intacte.',
      cutShort:
        'Le fichier est tronqué. Un téléchargement ou une copie a pu s’interrompre. Essaie une autre copie si tu en as une.',
      damaged: 'Le fichier est endommagé ou tronqué. Essaie une autre copie si tu en as une.',
      unknownApp:
        'Il vient d’une appli que Porch ne connaît pas, ou ce n’est pas son export de données.',
      unknownVersion:
        'C’est une version du format {{app}} que Porch ne connaît pas encore. Une mise à jour de Porch pourra peut-être la lire.',
      needsPassphrase: 'Le fichier est chiffré et demande sa phrase secrète.',
      wrongPassphrase: 'La phrase secrète est incorrecte, ou le fichier est endommagé.',
      lockedZip:
        'Le zip est protégé par un mot de passe. Décompresse-le d’abord, puis choisis le fichier qu’il contient.',
      unknownPacking:
        'Le zip est compressé d’une façon que Porch ne sait pas ouvrir. Décompresse-le d’abord, puis choisis le fichier qu’il contient.',
      jsonTooLarge:
        'Le fichier est trop volumineux : Porch lit jusqu’à {{megabytes, number}} Mo de JSON.',
      archiveTooLarge:
        'Le fichier est trop volumineux : Porch ouvre des archives jusqu’à {{megabytes, number}} Mo.',
      unpackedTooLarge: 'Le fichier est trop volumineux : décompressé, il dépasserait 1 Go.',
      largerThanStated:
        'L’archive décompressée dépasse la taille annoncée : elle est endommagée ou trop volumineuse. Porch décompresse jusqu’à 1 Go.',
      utf16:
        'Il a été enregistré en UTF-16 (« Unicode »), sans doute par un éditeur de texte. Utilise le fichier d’origine, ou enregistre-le en UTF-8.',
    },
    tupperbox: {
      groupTags: 'Étiquettes des groupes',
      holdsLittle:
        'Un export Tupperbox n’a ni historique de front, ni couleurs, ni champs personnalisés, et ses images ne sont que des liens. Ton fichier n’a aucun problème.',
    },
    pluralkit: {
      groupNames: 'Noms affichés des groupes',
    },
    octocon: {
      notInFile:
        'L’export d’Octocon ne contient ni les journaux, ni les amitiés, ni le front principal. Il ne dit pas non plus quels profils étaient archivés, épinglés ou non suivis.',
      fullFileBringsMore:
        'C’est le fichier qu’Octocon a créé pour PluralKit. Si tu as aussi octocon_export_full.json, choisis-le : il apporte en plus l’historique de front, les champs personnalisés et les sondages.',
    },
    simplyPlural: {
      archivedReason: 'Raison de l’archivage',
      encryptedMessages: 'Messages de discussion chiffrés par Simply Plural',
      encryptedChat:
        'Jusqu’en mars 2026, Simply Plural exportait les discussions avec une clé que seul son serveur possédait : aucune appli ne peut donc lire ces messages. Les salons sont quand même importés.',
      photosComeApart:
        'Simply Plural fournissait les photos dans un second fichier. Si tu l’as, tu peux les ajouter après cet import ou plus tard.',
      filters: 'Filtres enregistrés',
      undelivered: 'Messages à des proches jamais distribués',
    },
  },
  'pt-BR': {
    unreadable: 'Não foi possível ler este arquivo',
    causes: {
      empty: 'O arquivo está vazio. Se estiver na nuvem, baixe-o primeiro neste aparelho.',
      notJson: 'Não é JSON, zip nem outro tipo de exportação que o Porch conheça.',
      brokenJson:
        'Começa como JSON, mas não é JSON válido. Talvez tenha sido editado. Tente uma cópia intacta.',
      cutShort:
        'O arquivo está incompleto. Um download ou uma cópia pode ter parado antes do fim. Tente outra cópia, se tiver.',
      damaged: 'O arquivo está danificado ou incompleto. Tente outra cópia, se tiver.',
      unknownApp:
        'Vem de um app que o Porch não conhece, ou não é a exportação de dados desse app.',
      unknownVersion:
        'É uma versão do formato {{app}} que o Porch ainda não conhece. Uma atualização do Porch talvez consiga lê-la.',
      needsPassphrase: 'O arquivo está criptografado e precisa da frase secreta.',
      wrongPassphrase: 'A frase secreta está errada ou o arquivo está danificado.',
      lockedZip:
        'O zip está protegido por senha. Descompacte-o primeiro e escolha o arquivo que está dentro.',
      unknownPacking:
        'O zip foi compactado de um jeito que o Porch não consegue abrir. Descompacte-o primeiro e escolha o arquivo que está dentro.',
      jsonTooLarge: 'O arquivo é grande demais: o Porch lê até {{megabytes, number}} MB de JSON.',
      archiveTooLarge:
        'O arquivo é grande demais: o Porch abre pacotes de até {{megabytes, number}} MB.',
      unpackedTooLarge: 'O arquivo é grande demais: descompactado, passaria de 1 GB.',
      largerThanStated:
        'O pacote descompactado é maior do que informa, então está danificado ou é grande demais. O Porch descompacta até 1 GB.',
      utf16:
        'Ele foi salvo como UTF-16 (“Unicode”), provavelmente por um editor de texto. Use o arquivo original ou salve-o como UTF-8.',
    },
    tupperbox: {
      groupTags: 'Tags de grupos',
      holdsLittle:
        'Uma exportação do Tupperbox não tem histórico de front, cores nem campos personalizados, e as imagens são só links. Não há nada de errado com o seu arquivo.',
    },
    pluralkit: {
      groupNames: 'Nomes de exibição de grupos',
    },
    octocon: {
      notInFile:
        'O Octocon deixou fora da exportação os diários, as amizades e o front principal, e também quais perfis estavam arquivados, fixados ou sem registro.',
      fullFileBringsMore:
        'Este é o arquivo que o Octocon fez para o PluralKit. Se você também tiver o octocon_export_full.json, escolha esse: ele traz também histórico de front, campos personalizados e enquetes.',
    },
    simplyPlural: {
      archivedReason: 'Motivo do arquivamento',
      encryptedMessages: 'Mensagens de chat que o Simply Plural criptografou',
      encryptedChat:
        'Até março de 2026, o Simply Plural exportava o chat com uma chave que só o servidor dele tinha, então nenhum app consegue ler essas mensagens. Os canais vêm mesmo assim.',
      photosComeApart:
        'O Simply Plural entregava as fotos em um segundo arquivo. Se você o tiver, pode adicioná-las depois desta importação ou quando quiser.',
      filters: 'Filtros salvos',
      undelivered: 'Mensagens para amizades que nunca foram entregues',
    },
  },
});
