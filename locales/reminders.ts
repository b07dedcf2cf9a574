import { defineMessages } from './messages';

export const reminders = defineMessages({
  en: {
    title: 'Reminders',
    notification: 'Time for a check-in.',
    hint: 'A reminder only ever says “$t(reminders.notification)” It never shows a name.',
    empty: 'Choose times to be reminded to check in.',
    addFirst: 'Add your first reminder',
    add: 'Add a reminder',
    new: 'New reminder',
    edit: 'Edit reminder',
    editAt: 'Edit the reminder at {{time}}',
    delete: 'Delete reminder',
    deleted: 'Reminder deleted.',
    time: 'Time',
    days: 'Days',
    everyDay: 'Every day',
    denied: 'Notifications are off for Porch, so reminders can’t appear.',
    allow: 'Allow notifications',
    unavailable:
      'Reminders only appear in the phone app. Those you add here are kept, and go into a full export.',
    notScheduled:
      'The phone did not accept these reminders. Porch tries again each time you open it.',
    late: 'Android can hold a reminder back for up to an hour, unless Porch may set alarms.',
    openAlarmSettings: 'Open alarm settings',
    errors: {
      noDays: 'Choose at least one day.',
      badTime: 'Choose a time of day.',
      tooMany:
        'A phone holds at most {{max, number}} reminder times. One for every day counts once; any other counts once for each of its days. Turn one off to make room.',
      sameTime:
        'Another reminder is already set for this time on one of these days. Change that one, or choose another time.',
    },
  },
  es: {
    title: 'Recordatorios',
    notification: 'Es hora de ver cómo estás.',
    hint: 'Un recordatorio solo dice «$t(reminders.notification)» Nunca muestra un nombre.',
    empty: 'Elige a qué horas quieres un recordatorio para ver cómo estás.',
    addFirst: 'Añadir el primer recordatorio',
    add: 'Añadir un recordatorio',
    new: 'Nuevo recordatorio',
    edit: 'Editar recordatorio',
    editAt: 'Editar el recordatorio: {{time}}',
    delete: 'Eliminar recordatorio',
    deleted: 'Recordatorio eliminado.',
    time: 'Hora',
    days: 'Días',
    everyDay: 'Todos los días',
    denied:
      'Las notificaciones de Porch están desactivadas, así que los recordatorios no pueden aparecer.',
    allow: 'Permitir notificaciones',
    unavailable:
      'Los recordatorios solo aparecen en la app del teléfono. Los que añadas aquí se guardan y van en la exportación completa.',
    notScheduled:
      'El teléfono no aceptó estos recordatorios. Porch lo intenta de nuevo cada vez que lo abres.',
    late: 'Android puede retrasar un recordatorio hasta una hora, salvo que Porch pueda programar alarmas.',
    openAlarmSettings: 'Abrir ajustes de alarmas',
    errors: {
      noDays: 'Elige al menos un día.',
      badTime: 'Elige una hora.',
      tooMany:
        'Un teléfono admite como máximo {{max, number}} avisos. Uno diario cuenta una vez; los demás, una vez por cada día. Desactiva alguno para hacer sitio.',
      sameTime:
        'Ya hay otro recordatorio a esta hora en alguno de estos días. Cambia ese o elige otra hora.',
    },
  },
  de: {
    title: 'Erinnerungen',
    notification: 'Zeit für einen Check-in.',
    hint: 'Eine Erinnerung sagt immer nur „$t(reminders.notification)“ Sie zeigt nie einen Namen.',
    empty: 'Wähle Zeiten, zu denen du an einen Check-in erinnert wirst.',
    addFirst: 'Erste Erinnerung hinzufügen',
    add: 'Erinnerung hinzufügen',
    new: 'Neue Erinnerung',
    edit: 'Erinnerung bearbeiten',
    editAt: 'Erinnerung um {{time}} bearbeiten',
    delete: 'Erinnerung löschen',
    deleted: 'Erinnerung gelöscht.',
    time: 'Uhrzeit',
    days: 'Tage',
    everyDay: 'Jeden Tag',
    denied: 'Mitteilungen sind für Porch aus, deshalb können keine Erinnerungen erscheinen.',
    allow: 'Mitteilungen erlauben',
    unavailable:
      'Erinnerungen erscheinen nur in der Handy-App. Was du hier anlegst, bleibt gespeichert und kommt in den vollständigen Export.',
    notScheduled:
      'Das Handy hat diese Erinnerungen nicht angenommen. Porch versucht es bei jedem Öffnen erneut.',
    late: 'Android kann eine Erinnerung bis zu einer Stunde zurückhalten, außer Porch darf Wecker stellen.',
    openAlarmSettings: 'Wecker-Einstellungen öffnen',
    errors: {
      noDays: 'Wähle mindestens einen Tag.',
      badTime: 'Wähle eine Uhrzeit.',
      tooMany:
        'Ein Handy merkt sich höchstens {{max, number}} Erinnerungszeiten. Eine tägliche zählt einmal, jede andere einmal pro Tag. Schalte eine aus, um Platz zu schaffen.',
      sameTime:
        'Für diese Uhrzeit gibt es an einem dieser Tage schon eine Erinnerung. Ändere sie oder wähle eine andere Zeit.',
    },
  },
  fr: {
    title: 'Rappels',
    notification: 'C’est l’heure de faire le point.',
    hint: 'Un rappel dit seulement « $t(reminders.notification) » Il n’affiche jamais de nom.',
    empty: 'Choisis des heures pour penser à faire le point.',
    addFirst: 'Ajouter un premier rappel',
    add: 'Ajouter un rappel',
    new: 'Nouveau rappel',
    edit: 'Modifier le rappel',
    editAt: 'Modifier le rappel de {{time}}',
    delete: 'Supprimer le rappel',
    deleted: 'Rappel supprimé.',
    time: 'Heure',
    days: 'Jours',
    everyDay: 'Tous les jours',
    denied:
      'Les notifications de Porch sont désactivées, donc les rappels ne peuvent pas s’afficher.',
    allow: 'Autoriser les notifications',
    unavailable:
      'Les rappels ne s’affichent que dans l’appli pour téléphone. Ceux que tu ajoutes ici sont gardés et inclus dans l’export complet.',
    notScheduled: 'Le téléphone n’a pas accepté ces rappels. Porch réessaie à chaque ouverture.',
    late: 'Android peut retarder un rappel jusqu’à une heure, sauf si Porch peut définir des alarmes.',
    openAlarmSettings: 'Ouvrir les réglages des alarmes',
    errors: {
      noDays: 'Choisis au moins un jour.',
      badTime: 'Choisis une heure.',
      tooMany:
        'Un téléphone garde au plus {{max, number}} heures de rappel. Un rappel quotidien compte une fois ; les autres, une fois par jour choisi. Désactives-en un pour faire de la place.',
      sameTime:
        'Un autre rappel existe déjà à cette heure pour l’un de ces jours. Modifie-le ou choisis une autre heure.',
    },
  },
  'pt-BR': {
    title: 'Lembretes',
    notification: 'Hora de ver como você está.',
    hint: 'Um lembrete só diz “$t(reminders.notification)” Ele nunca mostra um nome.',
    empty: 'Escolha os horários em que quer um lembrete para ver como você está.',
    addFirst: 'Adicionar o primeiro lembrete',
    add: 'Adicionar um lembrete',
    new: 'Novo lembrete',
    edit: 'Editar lembrete',
    editAt: 'Editar o lembrete: {{time}}',
    delete: 'Excluir lembrete',
    deleted: 'Lembrete excluído.',
    time: 'Horário',
    days: 'Dias',
    everyDay: 'Todos os dias',
    denied: 'As notificações do Porch estão desativadas, então os lembretes não podem aparecer.',
    allow: 'Permitir notificações',
    unavailable:
      'Os lembretes só aparecem no app para celular. Os que você adicionar aqui ficam salvos e entram na exportação completa.',
    notScheduled:
      'O celular não aceitou estes lembretes. O Porch tenta de novo sempre que você o abre.',
    late: 'O Android pode atrasar um lembrete em até uma hora, a menos que o Porch possa definir alarmes.',
    openAlarmSettings: 'Abrir configurações de alarmes',
    errors: {
      noDays: 'Escolha pelo menos um dia.',
      badTime: 'Escolha um horário.',
      tooMany:
        'Um celular guarda no máximo {{max, number}} horários de lembrete. Um diário conta uma vez; os outros, uma vez por dia escolhido. Desative algum para abrir espaço.',
      sameTime:
        'Já existe outro lembrete neste horário em um destes dias. Altere esse ou escolha outro horário.',
    },
  },
});
