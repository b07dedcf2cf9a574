import { defineMessages } from './messages';

export const backups = defineMessages({
  en: {
    errors: {
      damagedData:
        'Some of the data stored on this device is damaged, so nothing was changed. You can restore a backup under Settings, Backups.',
      damagedCopy: 'This copy is damaged, so nothing was changed. Try another one.',
      notAPicture: 'This file could not be read as a picture.',
      wipeUnfinished:
        'Your records are deleted, but some files could not be removed yet. Porch will remove them the next time it opens.',
    },
  },
  es: {
    errors: {
      damagedData:
        'Parte de los datos guardados en este dispositivo está dañada, así que no se cambió nada. Puedes restaurar una copia en Ajustes, Copias de seguridad.',
      damagedCopy: 'Esta copia está dañada, así que no se cambió nada. Prueba con otra.',
      notAPicture: 'No se pudo leer este archivo como imagen.',
      wipeUnfinished:
        'Tus registros se eliminaron, pero algunos archivos aún no se pudieron quitar. Porch los quitará la próxima vez que se abra.',
    },
  },
  de: {
    errors: {
      damagedData:
        'Ein Teil der Daten auf diesem Gerät ist beschädigt, deshalb wurde nichts geändert. Unter Einstellungen, Sicherungen kannst du eine Sicherung wiederherstellen.',
      damagedCopy:
        'Diese Kopie ist beschädigt, deshalb wurde nichts geändert. Versuche eine andere.',
      notAPicture: 'Diese Datei ließ sich nicht als Bild lesen.',
      wipeUnfinished:
        'Deine Einträge sind gelöscht, aber einige Dateien ließen sich noch nicht entfernen. Porch entfernt sie beim nächsten Öffnen.',
    },
  },
  fr: {
    errors: {
      damagedData:
        'Une partie des données de cet appareil est endommagée, rien n’a donc été modifié. Tu peux restaurer une sauvegarde dans Réglages, Sauvegardes.',
      damagedCopy: 'Cette copie est endommagée, rien n’a donc été modifié. Essaie une autre copie.',
      notAPicture: 'Ce fichier n’a pas pu être lu comme une image.',
      wipeUnfinished:
        'Tes données sont supprimées, mais certains fichiers n’ont pas encore pu l’être. Porch les supprimera à sa prochaine ouverture.',
    },
  },
  'pt-BR': {
    errors: {
      damagedData:
        'Parte dos dados guardados neste aparelho está danificada, então nada foi alterado. Você pode restaurar um backup em Configurações, Backups.',
      damagedCopy: 'Esta cópia está danificada, então nada foi alterado. Tente outra.',
      notAPicture: 'Não foi possível ler este arquivo como imagem.',
      wipeUnfinished:
        'Seus registros foram excluídos, mas alguns arquivos ainda não puderam ser removidos. O Porch vai removê-los na próxima vez que abrir.',
    },
  },
});
