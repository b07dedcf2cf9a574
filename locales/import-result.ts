import { defineMessages } from './messages';

export const importResult = defineMessages({
  en: {
    done: {
      title: 'Import complete',
      message: 'It’s saved on this device. Keep your file somewhere safe too.',
      nothingTitle: 'Nothing new to add',
      nothingMessage: 'Everything here is just as it was.',
    },
    undo: {
      start: 'Undo this import',
      title: 'Undo this import?',
      message:
        'Everything goes back to how it was just before {{file}}. You can import it again any time.',
      photos: 'Undo adding these photos',
      photosMessage:
        'Only the photos are taken back. To undo the import before them, restore its copy under Settings, Backups.',
      recordedSince:
        'Something was recorded after this import, and undoing takes that back too. A copy of how things are now is kept under Backups.',
      anyway: 'Undo anyway',
      done: 'The import was undone.',
      later:
        'Want to look around first? The copy from before this import stays under Settings, Backups.',
    },
  },
  es: {
    done: {
      title: 'Importación completada',
      message: 'Está guardado en este dispositivo. Conserva también tu archivo en un lugar seguro.',
      nothingTitle: 'Nada nuevo que añadir',
      nothingMessage: 'Todo sigue aquí tal como estaba.',
    },
    undo: {
      start: 'Deshacer esta importación',
      title: '¿Deshacer esta importación?',
      message:
        'Todo vuelve a como estaba justo antes de {{file}}. Puedes volver a importarlo cuando quieras.',
      photos: 'Deshacer estas fotos',
      photosMessage:
        'Solo se quitan las fotos. Para deshacer la importación anterior, restaura su copia en Ajustes, Copias de seguridad.',
      recordedSince:
        'Se registró algo después de esta importación, y al deshacerla también se quitará. En Copias de seguridad quedará una copia de cómo está todo ahora.',
      anyway: 'Deshacer de todos modos',
      done: 'Se deshizo la importación.',
      later:
        '¿Quieres echar un vistazo primero? La copia de antes de esta importación queda en Ajustes, Copias de seguridad.',
    },
  },
  de: {
    done: {
      title: 'Import abgeschlossen',
      message: 'Es ist auf diesem Gerät gespeichert. Bewahre deine Datei trotzdem gut auf.',
      nothingTitle: 'Nichts Neues hinzuzufügen',
      nothingMessage: 'Hier ist alles genau wie vorher.',
    },
    undo: {
      start: 'Diesen Import rückgängig machen',
      title: 'Diesen Import rückgängig machen?',
      message:
        'Alles wird wieder so wie direkt vor {{file}}. Du kannst die Datei jederzeit erneut importieren.',
      photos: 'Diese Fotos wieder entfernen',
      photosMessage:
        'Nur die Fotos werden entfernt. Den Import davor machst du mit seiner Kopie unter Einstellungen, Sicherungen rückgängig.',
      recordedSince:
        'Nach diesem Import wurde etwas eingetragen, und das wird mit zurückgenommen. Eine Kopie des jetzigen Stands bleibt unter Sicherungen.',
      anyway: 'Trotzdem rückgängig machen',
      done: 'Der Import wurde rückgängig gemacht.',
      later:
        'Erst umsehen? Die Kopie von vor diesem Import bleibt unter Einstellungen, Sicherungen.',
    },
  },
  fr: {
    done: {
      title: 'Import terminé',
      message: 'C’est enregistré sur cet appareil. Garde aussi ton fichier en lieu sûr.',
      nothingTitle: 'Rien de nouveau à ajouter',
      nothingMessage: 'Tout est ici exactement comme avant.',
    },
    undo: {
      start: 'Annuler cet import',
      title: 'Annuler cet import ?',
      message:
        'Tout redevient comme juste avant {{file}}. Tu peux réimporter le fichier quand tu veux.',
      photos: 'Annuler l’ajout de ces photos',
      photosMessage:
        'Seules les photos sont retirées. Pour annuler l’import précédent, restaure sa copie dans Réglages, Sauvegardes.',
      recordedSince:
        'Quelque chose a été enregistré après cet import, et l’annulation le retire aussi. Une copie de l’état actuel est gardée dans Sauvegardes.',
      anyway: 'Annuler quand même',
      done: 'L’import a été annulé.',
      later:
        'Envie de regarder d’abord ? La copie d’avant cet import reste dans Réglages, Sauvegardes.',
    },
  },
  'pt-BR': {
    done: {
      title: 'Importação concluída',
      message: 'Está salvo neste aparelho. Guarde também seu arquivo em um lugar seguro.',
      nothingTitle: 'Nada de novo para adicionar',
      nothingMessage: 'Tudo aqui está como antes.',
    },
    undo: {
      start: 'Desfazer esta importação',
      title: 'Desfazer esta importação?',
      message:
        'Tudo volta a ser como era logo antes de {{file}}. Você pode importá-lo de novo quando quiser.',
      photos: 'Desfazer a adição destas fotos',
      photosMessage:
        'Só as fotos são retiradas. Para desfazer a importação anterior, restaure a cópia dela em Configurações, Backups.',
      recordedSince:
        'Algo foi registrado depois desta importação, e desfazer também remove isso. Uma cópia de como está agora fica em Backups.',
      anyway: 'Desfazer mesmo assim',
      done: 'A importação foi desfeita.',
      later:
        'Quer dar uma olhada primeiro? A cópia de antes desta importação fica em Configurações, Backups.',
    },
  },
});
