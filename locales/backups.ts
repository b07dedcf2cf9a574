import { defineMessages } from './messages';

export const backups = defineMessages({
  en: {
    errors: {
      damagedData:
        'Some of the data stored on this device is damaged, so this didn’t work. You can restore a backup under Settings, Backups.',
      damagedCopy: 'This copy is damaged, so nothing was changed. Try another one.',
      notAPicture: 'This file could not be read as a picture.',
      wipeUnfinished:
        'Your records are deleted, but some files could not be removed yet. Porch will remove them the next time it opens.',
      storageFailed:
        'This device’s storage refused that, so nothing was saved. It may be full: free some space and try again.',
    },
    title: 'Backups',
    about:
      'Porch makes a backup every week, photos included, and keeps the newest four. It also keeps the last two that you make yourself.',
    goWithTheApp:
      'Backups are kept inside the app. If it is removed or this device is lost, they go too. An export can be kept somewhere else.',
    outside: 'Outside the app',
    export: 'Make an export',
    lastExport: 'Last export: {{when}}',
    noExport: 'No export yet',
    lastBackup: 'Last backup: {{when}}',
    noBackup: 'No backup yet',
    backUpNow: 'Back up now',
    backedUp: 'Backup saved.',
    weeklyFailed: 'This week’s backup could not be made. {{reason}}',
    saved: 'Saved backups',
    snapshots: 'Before big changes',
    snapshotsHint:
      'Porch saves these by itself, so that a big change can be taken back. The newest few are kept.',
    reasons: {
      import: 'Before an import',
      restore: 'Before a restore',
      migration: 'Before an app update',
      deletion: 'Before deleting a profile',
      merge: 'Before merging two profiles',
      backup: 'Weekly backup',
      manual: 'Made by you',
      groupMerge: 'Before merging two groups',
      joinOverlaps: 'Before joining overlapping entries',
    },
    megabytes: '{{size}} MB',
    damagedKept: 'Damaged data ({{size}}) is kept aside on this device until you delete all data.',
    restore: {
      action: 'Restore',
      question: 'Go back to {{when}}?',
      effect:
        'Everything in Porch will be as it was then, apart from the lock. What is here now is saved first, so you can come back to it.',
      working: 'Restoring',
      done: 'Restored.',
      photosMissing_one: 'Restored, but {{count, number}} photo could not be found.',
      photosMissing_other: 'Restored, but {{count, number}} photos could not be found.',
    },
    recovery: {
      title: 'Your data didn’t open',
      damaged:
        'The file that holds your data is damaged or missing. Porch has not deleted or replaced anything.',
      stillFailing: 'It still won’t open.',
      copies: 'Go back to a saved copy',
      noCopies: 'There is no backup on this device.',
      restoreEffect:
        'Porch will open as it was then, without what was added later. The file that won’t open is kept aside.',
      otherWay: 'Another way',
      startAgain: 'Start again',
      startAgainDetail: 'With an export you saved, or from the beginning',
      startAgainQuestion: 'Start again?',
      startAgainEffect:
        'Porch will open empty and offer to import a file. The file that won’t open is kept aside, and any backups stay.',
    },
    deleteAll: {
      title: 'Delete all data',
      effect:
        'This deletes everything that Porch keeps on this device: {{members}}, history, notes, chat, journal, polls, photos, the safety plan, reminders, settings and all backups.',
      noWayBack: 'It can’t be undone. Only an export saved somewhere else could bring it back.',
      typeWord: 'Type {{word}} to confirm',
      action: 'Delete everything',
      done: 'All data was deleted.',
    },
    savedHint: 'Tap one to restore it.',
    beforeImportFrom: 'Before an import from {{app}}',
    roomTaken: 'All copies together take {{size}} on this device.',
    exportOverdue:
      'A month or more of your records is in no export. If this device is lost, they are too.',
    notNow: 'Not now',
  },
  es: {
    errors: {
      damagedData:
        'Parte de los datos guardados en este dispositivo está dañada, así que esto no funcionó. Puedes restaurar una copia en Ajustes, Copias de seguridad.',
      damagedCopy: 'Esta copia está dañada, así que no se cambió nada. Prueba con otra.',
      notAPicture: 'No se pudo leer este archivo como imagen.',
      wipeUnfinished:
        'Tus registros se eliminaron, pero algunos archivos aún no se pudieron quitar. Porch los quitará la próxima vez que se abra.',
      storageFailed:
        'El almacenamiento del dispositivo lo rechazó, así que no se guardó nada. Puede que esté lleno: libera espacio e inténtalo de nuevo.',
    },
    title: 'Copias de seguridad',
    about:
      'Porch hace una copia cada semana, con las fotos, y guarda las cuatro más recientes. También guarda las dos últimas que hagas tú.',
    goWithTheApp:
      'Las copias se guardan dentro de la app. Si la eliminas o pierdes el dispositivo, se pierden también. Una exportación se puede guardar en otro lugar.',
    outside: 'Fuera de la app',
    export: 'Hacer una exportación',
    lastExport: 'Última exportación: {{when}}',
    noExport: 'Aún no hay exportaciones',
    lastBackup: 'Última copia: {{when}}',
    noBackup: 'Aún no hay copias',
    backUpNow: 'Hacer una copia ahora',
    backedUp: 'Copia guardada.',
    weeklyFailed: 'No se pudo hacer la copia de esta semana. {{reason}}',
    saved: 'Copias guardadas',
    snapshots: 'Antes de grandes cambios',
    snapshotsHint:
      'Porch guarda estas copias por su cuenta para que puedas deshacer un gran cambio. Se conservan las más recientes.',
    reasons: {
      import: 'Antes de una importación',
      restore: 'Antes de una restauración',
      migration: 'Antes de actualizar la app',
      deletion: 'Antes de eliminar un perfil',
      merge: 'Antes de fusionar dos perfiles',
      backup: 'Copia semanal',
      manual: 'Hecha por ti',
      groupMerge: 'Antes de fusionar dos grupos',
      joinOverlaps: 'Antes de unir registros solapados',
    },
    megabytes: '{{size}} MB',
    damagedKept:
      'Los datos dañados ({{size}}) quedan apartados en este dispositivo hasta que elimines todos los datos.',
    restore: {
      action: 'Restaurar',
      question: '¿Volver al {{when}}?',
      effect:
        'Todo en Porch quedará como estaba entonces, salvo el bloqueo. Lo que hay ahora se guarda antes, así que podrás recuperarlo.',
      working: 'Restaurando',
      done: 'Restauración terminada.',
      photosMissing_one: 'Restauración terminada, pero no se encontró {{count, number}} foto.',
      photosMissing_other:
        'Restauración terminada, pero no se encontraron {{count, number}} fotos.',
    },
    recovery: {
      title: 'Tus datos no se abrieron',
      damaged:
        'El archivo con tus datos está dañado o no aparece. Porch no ha eliminado ni reemplazado nada.',
      stillFailing: 'Siguen sin abrirse.',
      copies: 'Volver a una copia guardada',
      noCopies: 'No hay ninguna copia en este dispositivo.',
      restoreEffect:
        'Porch se abrirá como estaba entonces, sin lo que se añadió después. El archivo que no se abre queda apartado.',
      otherWay: 'Otra opción',
      startAgain: 'Empezar de nuevo',
      startAgainDetail: 'Con una exportación que guardaste, o desde cero',
      startAgainQuestion: '¿Empezar de nuevo?',
      startAgainEffect:
        'Porch se abrirá sin datos y ofrecerá importar un archivo. El archivo que no se abre queda apartado y las copias se conservan.',
    },
    deleteAll: {
      title: 'Eliminar todos los datos',
      effect:
        'Esto elimina todo lo que Porch guarda en este dispositivo: {{members}}, historial, notas, chat, diario, encuestas, fotos, el plan de seguridad, recordatorios, ajustes y todas las copias de seguridad.',
      noWayBack:
        'No se puede deshacer. Solo una exportación guardada en otro lugar podría recuperarlo.',
      typeWord: 'Escribe {{word}} para confirmar',
      action: 'Eliminar todo',
      done: 'Se eliminaron todos los datos.',
    },
    savedHint: 'Toca una para restaurarla.',
    beforeImportFrom: 'Antes de importar de {{app}}',
    roomTaken: 'Todas las copias ocupan {{size}} en este dispositivo.',
    exportOverdue:
      'Un mes o más de tus registros no está en ninguna exportación. Si pierdes el dispositivo, se pierden también.',
    notNow: 'Ahora no',
  },
  de: {
    errors: {
      damagedData:
        'Ein Teil der Daten auf diesem Gerät ist beschädigt, deshalb hat das nicht geklappt. Unter Einstellungen, Sicherungen kannst du eine Sicherung wiederherstellen.',
      damagedCopy:
        'Diese Kopie ist beschädigt, deshalb wurde nichts geändert. Versuche eine andere.',
      notAPicture: 'Diese Datei ließ sich nicht als Bild lesen.',
      wipeUnfinished:
        'Deine Einträge sind gelöscht, aber einige Dateien ließen sich noch nicht entfernen. Porch entfernt sie beim nächsten Öffnen.',
      storageFailed:
        'Der Speicher des Geräts hat das abgelehnt, deshalb wurde nichts gespeichert. Vielleicht ist er voll: Schaffe Platz und versuche es erneut.',
    },
    title: 'Sicherungen',
    about:
      'Porch legt jede Woche eine Sicherung samt Fotos an und behält die neuesten vier. Dazu bleiben die letzten zwei, die du selbst anlegst.',
    goWithTheApp:
      'Sicherungen liegen in der App. Wird sie entfernt oder geht das Gerät verloren, sind sie auch weg. Einen Export kannst du woanders aufbewahren.',
    outside: 'Außerhalb der App',
    export: 'Export erstellen',
    lastExport: 'Letzter Export: {{when}}',
    noExport: 'Noch kein Export',
    lastBackup: 'Letzte Sicherung: {{when}}',
    noBackup: 'Noch keine Sicherung',
    backUpNow: 'Jetzt sichern',
    backedUp: 'Sicherung gespeichert.',
    weeklyFailed: 'Die Sicherung dieser Woche hat nicht geklappt. {{reason}}',
    saved: 'Gespeicherte Sicherungen',
    snapshots: 'Vor großen Änderungen',
    snapshotsHint:
      'Porch speichert diese Kopien von selbst, damit sich eine große Änderung rückgängig machen lässt. Die neuesten bleiben erhalten.',
    reasons: {
      import: 'Vor einem Import',
      restore: 'Vor einer Wiederherstellung',
      migration: 'Vor einem App-Update',
      deletion: 'Vor dem Löschen eines Profils',
      merge: 'Vor dem Vereinen zweier Profile',
      backup: 'Wöchentliche Sicherung',
      manual: 'Von dir angelegt',
      groupMerge: 'Vor dem Vereinen zweier Gruppen',
      joinOverlaps: 'Vor dem Verbinden überlappender Einträge',
    },
    megabytes: '{{size}} MB',
    damagedKept:
      'Beschädigte Daten ({{size}}) bleiben auf diesem Gerät beiseitegelegt, bis du alle Daten löschst.',
    restore: {
      action: 'Wiederherstellen',
      question: 'Zurück zum Stand vom {{when}}?',
      effect:
        'Alles in Porch wird so, wie es damals war, außer der Sperre. Der jetzige Stand wird vorher gespeichert, du kannst also zu ihm zurück.',
      working: 'Wird wiederhergestellt',
      done: 'Wiederhergestellt.',
      photosMissing_one: 'Wiederhergestellt, aber {{count, number}} Foto wurde nicht gefunden.',
      photosMissing_other: 'Wiederhergestellt, aber {{count, number}} Fotos wurden nicht gefunden.',
    },
    recovery: {
      title: 'Deine Daten lassen sich nicht öffnen',
      damaged:
        'Die Datei mit deinen Daten ist beschädigt oder fehlt. Porch hat nichts gelöscht oder ersetzt.',
      stillFailing: 'Sie lassen sich immer noch nicht öffnen.',
      copies: 'Zu einer Kopie zurückkehren',
      noCopies: 'Auf diesem Gerät gibt es keine Sicherung.',
      restoreEffect:
        'Porch öffnet sich mit dem Stand von damals, ohne das, was später dazukam. Die Datei, die sich nicht öffnen lässt, wird beiseitegelegt.',
      otherWay: 'Ein anderer Weg',
      startAgain: 'Neu anfangen',
      startAgainDetail: 'Mit einem gespeicherten Export oder ganz von vorn',
      startAgainQuestion: 'Neu anfangen?',
      startAgainEffect:
        'Porch startet leer und bietet an, eine Datei zu importieren. Die Datei, die sich nicht öffnen lässt, wird beiseitegelegt, und Sicherungen bleiben erhalten.',
    },
    deleteAll: {
      title: 'Alle Daten löschen',
      effect:
        'Das löscht alles, was Porch auf diesem Gerät speichert: {{members}}, Verlauf, Notizen, Chat, Tagebuch, Umfragen, Fotos, den Notfallplan, Erinnerungen, Einstellungen und alle Sicherungen.',
      noWayBack:
        'Das lässt sich nicht rückgängig machen. Nur ein woanders gespeicherter Export könnte es zurückbringen.',
      typeWord: 'Gib zur Bestätigung {{word}} ein',
      action: 'Alles löschen',
      done: 'Alle Daten wurden gelöscht.',
    },
    savedHint: 'Tippe auf eine, um sie wiederherzustellen.',
    beforeImportFrom: 'Vor einem Import aus {{app}}',
    roomTaken: 'Alle Kopien zusammen belegen {{size}} auf diesem Gerät.',
    exportOverdue:
      'Einträge aus mindestens einem Monat sind in keinem Export. Geht das Gerät verloren, sind sie auch weg.',
    notNow: 'Nicht jetzt',
  },
  fr: {
    errors: {
      damagedData:
        'Une partie des données de cet appareil est endommagée, cela n’a donc pas fonctionné. Tu peux restaurer une sauvegarde dans Réglages, Sauvegardes.',
      damagedCopy: 'Cette copie est endommagée, rien n’a donc été modifié. Essaie une autre copie.',
      notAPicture: 'Ce fichier n’a pas pu être lu comme une image.',
      wipeUnfinished:
        'Tes données sont supprimées, mais certains fichiers n’ont pas encore pu l’être. Porch les supprimera à sa prochaine ouverture.',
      storageFailed:
        'Le stockage de l’appareil a refusé, rien n’a donc été enregistré. Il est peut-être plein : libère de l’espace et réessaie.',
    },
    title: 'Sauvegardes',
    about:
      'Porch fait une sauvegarde chaque semaine, photos comprises, et garde les quatre plus récentes, ainsi que les deux dernières que tu fais toi-même.',
    goWithTheApp:
      'Les sauvegardes restent dans l’appli. Si elle est supprimée ou si l’appareil est perdu, elles disparaissent aussi. Un export peut être conservé ailleurs.',
    outside: 'Hors de l’appli',
    export: 'Faire un export',
    lastExport: 'Dernier export : {{when}}',
    noExport: 'Pas encore d’export',
    lastBackup: 'Dernière sauvegarde : {{when}}',
    noBackup: 'Pas encore de sauvegarde',
    backUpNow: 'Sauvegarder maintenant',
    backedUp: 'Sauvegarde enregistrée.',
    weeklyFailed: 'La sauvegarde de la semaine n’a pas pu être faite. {{reason}}',
    saved: 'Sauvegardes enregistrées',
    snapshots: 'Avant les grands changements',
    snapshotsHint:
      'Porch enregistre ces copies automatiquement, pour que tu puisses revenir sur un grand changement. Les plus récentes sont gardées.',
    reasons: {
      import: 'Avant un import',
      restore: 'Avant une restauration',
      migration: 'Avant une mise à jour',
      deletion: 'Avant la suppression d’un profil',
      merge: 'Avant la fusion de deux profils',
      backup: 'Sauvegarde hebdomadaire',
      manual: 'Faite par toi',
      groupMerge: 'Avant la fusion de deux groupes',
      joinOverlaps: 'Avant de réunir des entrées qui se chevauchent',
    },
    megabytes: '{{size}} Mo',
    damagedKept:
      'Les données endommagées ({{size}}) restent de côté sur cet appareil jusqu’à ce que tu supprimes toutes les données.',
    restore: {
      action: 'Restaurer',
      question: 'Revenir au {{when}} ?',
      effect:
        'Tout dans Porch redeviendra comme à ce moment-là, sauf le verrouillage. L’état actuel est d’abord enregistré, tu pourras donc y revenir.',
      working: 'Restauration en cours',
      done: 'Restauration terminée.',
      photosMissing_one: 'Restauration terminée, mais {{count, number}} photo est introuvable.',
      photosMissing_other:
        'Restauration terminée, mais {{count, number}} photos sont introuvables.',
    },
    recovery: {
      title: 'Tes données ne s’ouvrent pas',
      damaged:
        'Le fichier qui contient tes données est endommagé ou introuvable. Porch n’a rien supprimé ni remplacé.',
      stillFailing: 'Elles ne s’ouvrent toujours pas.',
      copies: 'Revenir à une copie',
      noCopies: 'Il n’y a pas de sauvegarde sur cet appareil.',
      restoreEffect:
        'Porch s’ouvrira comme à ce moment-là, sans ce qui a été ajouté ensuite. Le fichier qui ne s’ouvre pas est mis de côté.',
      otherWay: 'Autre solution',
      startAgain: 'Recommencer',
      startAgainDetail: 'Avec un export que tu as gardé, ou de zéro',
      startAgainQuestion: 'Recommencer ?',
      startAgainEffect:
        'Porch s’ouvrira vide et proposera d’importer un fichier. Le fichier qui ne s’ouvre pas est mis de côté, et les sauvegardes restent.',
    },
    deleteAll: {
      title: 'Supprimer toutes les données',
      effect:
        'Cela supprime tout ce que Porch garde sur cet appareil : {{members}}, historique, notes, discussions, journal, sondages, photos, plan de sécurité, rappels, réglages et toutes les sauvegardes.',
      noWayBack:
        'C’est irréversible. Seul un export conservé ailleurs permettrait de tout retrouver.',
      typeWord: 'Tape {{word}} pour confirmer',
      action: 'Tout supprimer',
      done: 'Toutes les données ont été supprimées.',
    },
    savedHint: 'Touche une sauvegarde pour la restaurer.',
    beforeImportFrom: 'Avant un import depuis {{app}}',
    roomTaken: 'Toutes les copies occupent {{size}} sur cet appareil.',
    exportOverdue:
      'Au moins un mois de tes données n’est dans aucun export. Si l’appareil est perdu, elles le sont aussi.',
    notNow: 'Pas maintenant',
  },
  'pt-BR': {
    errors: {
      damagedData:
        'Parte dos dados guardados neste aparelho está danificada, então isto não funcionou. Você pode restaurar um backup em Configurações, Backups.',
      damagedCopy: 'Esta cópia está danificada, então nada foi alterado. Tente outra.',
      notAPicture: 'Não foi possível ler este arquivo como imagem.',
      wipeUnfinished:
        'Seus registros foram excluídos, mas alguns arquivos ainda não puderam ser removidos. O Porch vai removê-los na próxima vez que abrir.',
      storageFailed:
        'O armazenamento do aparelho recusou isso, então nada foi salvo. Ele pode estar cheio: libere espaço e tente de novo.',
    },
    title: 'Backups',
    about:
      'O Porch faz um backup por semana, com as fotos, e guarda os quatro mais recentes. Também guarda os dois últimos que você fizer.',
    goWithTheApp:
      'Os backups ficam dentro do app. Se ele for removido ou o aparelho se perder, eles se vão junto. Uma exportação pode ser guardada em outro lugar.',
    outside: 'Fora do app',
    export: 'Fazer uma exportação',
    lastExport: 'Última exportação: {{when}}',
    noExport: 'Nenhuma exportação ainda',
    lastBackup: 'Último backup: {{when}}',
    noBackup: 'Nenhum backup ainda',
    backUpNow: 'Fazer backup agora',
    backedUp: 'Backup salvo.',
    weeklyFailed: 'Não foi possível fazer o backup desta semana. {{reason}}',
    saved: 'Backups salvos',
    snapshots: 'Antes de grandes mudanças',
    snapshotsHint:
      'O Porch salva estas cópias sozinho, para que uma grande mudança possa ser desfeita. As mais recentes são mantidas.',
    reasons: {
      import: 'Antes de uma importação',
      restore: 'Antes de uma restauração',
      migration: 'Antes de atualizar o app',
      deletion: 'Antes de excluir um perfil',
      merge: 'Antes de mesclar dois perfis',
      backup: 'Backup semanal',
      manual: 'Feito por você',
      groupMerge: 'Antes de mesclar dois grupos',
      joinOverlaps: 'Antes de unir registros sobrepostos',
    },
    megabytes: '{{size}} MB',
    damagedKept:
      'Os dados danificados ({{size}}) ficam separados neste aparelho até você excluir todos os dados.',
    restore: {
      action: 'Restaurar',
      question: 'Voltar para {{when}}?',
      effect:
        'Tudo no Porch ficará como estava, menos o bloqueio. O que está aqui agora é salvo antes, então você pode voltar a isso.',
      working: 'Restaurando',
      done: 'Restauração concluída.',
      photosMissing_one: 'Restauração concluída, mas {{count, number}} foto não foi encontrada.',
      photosMissing_other:
        'Restauração concluída, mas {{count, number}} fotos não foram encontradas.',
    },
    recovery: {
      title: 'Seus dados não abriram',
      damaged:
        'O arquivo com seus dados está danificado ou sumiu. O Porch não excluiu nem substituiu nada.',
      stillFailing: 'Eles ainda não abrem.',
      copies: 'Voltar a uma cópia salva',
      noCopies: 'Não há backup neste aparelho.',
      restoreEffect:
        'O Porch vai abrir como estava, sem o que foi adicionado depois. O arquivo que não abre fica separado.',
      otherWay: 'Outra opção',
      startAgain: 'Começar de novo',
      startAgainDetail: 'Com uma exportação que você salvou, ou do zero',
      startAgainQuestion: 'Começar de novo?',
      startAgainEffect:
        'O Porch vai abrir vazio e oferecer a importação de um arquivo. O arquivo que não abre fica separado, e os backups continuam aqui.',
    },
    deleteAll: {
      title: 'Excluir todos os dados',
      effect:
        'Isto exclui tudo o que o Porch guarda neste aparelho: {{members}}, histórico, recados, chat, diário, enquetes, fotos, o plano de segurança, lembretes, configurações e todos os backups.',
      noWayBack:
        'Não dá para desfazer. Só uma exportação salva em outro lugar poderia trazer tudo de volta.',
      typeWord: 'Digite {{word}} para confirmar',
      action: 'Excluir tudo',
      done: 'Todos os dados foram excluídos.',
    },
    savedHint: 'Toque em um backup para restaurá-lo.',
    beforeImportFrom: 'Antes de importar do {{app}}',
    roomTaken: 'Todas as cópias ocupam {{size}} neste aparelho.',
    exportOverdue:
      'Um mês ou mais dos seus registros não está em nenhuma exportação. Se o aparelho se perder, eles se perdem também.',
    notNow: 'Agora não',
  },
});
