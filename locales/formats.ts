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
      gzipTooLarge:
        'The file is cut short, or would unpack to more than Porch reads: {{megabytes, number}} MB.',
      tooDeep:
        'The file is nested too deeply: Porch reads up to {{levels, number}} levels. No app writes an export like that.',
      tooManyArchives:
        'It is packed inside more than {{levels, number}} archives. Unpack it first, then choose the file inside.',
      encryptedForKey:
        'It is encrypted for a key, not with a passphrase. Decrypt it first, then choose the result.',
      passphraseTooCostly:
        'Its passphrase protection needs more memory than Porch can use. Decrypt it on a computer first, then choose the result.',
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
      gzipTooLarge:
        'El archivo está incompleto, o al descomprimirse ocuparía más de lo que Porch lee: {{megabytes, number}} MB.',
      tooDeep:
        'El archivo tiene demasiados niveles de anidación: Porch lee hasta {{levels, number}}. Ninguna app exporta algo así.',
      tooManyArchives:
        'Está dentro de más de {{levels, number}} archivos comprimidos. Descomprímelo primero y elige el archivo que contiene.',
      encryptedForKey:
        'Está cifrado para una clave, no con una frase de contraseña. Descífralo primero y elige el resultado.',
      passphraseTooCostly:
        'Su protección necesita más memoria de la que Porch puede usar. Descífralo primero en un ordenador y elige el resultado.',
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
      gzipTooLarge:
        'Die Datei ist unvollständig oder wäre entpackt größer, als Porch liest: {{megabytes, number}} MB.',
      tooDeep:
        'Die Datei ist zu tief verschachtelt: Porch liest bis zu {{levels, number}} Ebenen. Keine App exportiert so etwas.',
      tooManyArchives:
        'Sie steckt in mehr als {{levels, number}} Archiven. Entpacke sie zuerst und wähle dann die Datei darin.',
      encryptedForKey:
        'Sie ist für einen Schlüssel verschlüsselt, nicht mit einer Passphrase. Entschlüssle sie zuerst und wähle dann das Ergebnis.',
      passphraseTooCostly:
        'Ihr Schutz braucht mehr Speicher, als Porch nutzen kann. Entschlüssle sie zuerst an einem Computer und wähle dann das Ergebnis.',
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
      gzipTooLarge:
        'Le fichier est incomplet, ou dépasserait une fois décompressé ce que Porch lit : {{megabytes, number}} Mo.',
      tooDeep:
        'Le fichier est trop imbriqué : Porch lit jusqu’à {{levels, number}} niveaux. Aucune application n’exporte ainsi.',
      tooManyArchives:
        'Il se trouve dans plus de {{levels, number}} archives imbriquées. Décompresse-le d’abord, puis choisis le fichier qu’il contient.',
      encryptedForKey:
        'Il est chiffré pour une clé, et non avec une phrase secrète. Déchiffre-le d’abord, puis choisis le résultat.',
      passphraseTooCostly:
        'Sa protection demande plus de mémoire que Porch ne peut en utiliser. Déchiffre-le d’abord sur un ordinateur, puis choisis le résultat.',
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
      gzipTooLarge:
        'O arquivo está incompleto ou, descompactado, passaria do que o Porch lê: {{megabytes, number}} MB.',
      tooDeep:
        'O arquivo tem níveis demais de aninhamento: o Porch lê até {{levels, number}}. Nenhum app exporta algo assim.',
      tooManyArchives:
        'Ele está dentro de mais de {{levels, number}} arquivos compactados. Descompacte-o primeiro e escolha o arquivo de dentro.',
      encryptedForKey:
        'Ele foi criptografado para uma chave, não com uma frase secreta. Descriptografe-o primeiro e escolha o resultado.',
      passphraseTooCostly:
        'A proteção dele exige mais memória do que o Porch pode usar. Descriptografe-o primeiro em um computador e escolha o resultado.',
    },
  },
});
