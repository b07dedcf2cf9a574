import { defineMessages } from './messages';

export const phone = defineMessages({
  en: {
    openSettings: 'Open phone settings',
    prompts: {
      faceId: 'Porch uses Face ID to unlock, if you turn its lock on.',
      location: 'Porch sends your rough location to Open-Meteo to show the weather.',
      calendar:
        'Porch reads your calendars to show your next events. It never changes or sends them.',
      photos: 'Porch keeps a small copy of the photo that you choose. It stays on this phone.',
      camera:
        'Porch never uses the camera. Its photo picker includes camera code, which stays unused.',
      motion:
        'Porch never reads your motion or fitness. Its location library includes motion code, which stays unused.',
      reminders:
        'Porch never reads the Reminders app. Its calendar library includes code for that, which stays unused.',
    },
  },
  es: {
    openSettings: 'Abrir ajustes del teléfono',
    prompts: {
      faceId: 'Porch usa Face ID para desbloquearse, si activas su bloqueo.',
      location: 'Porch envía tu ubicación aproximada a Open-Meteo para mostrar el clima.',
      calendar:
        'Porch lee tus calendarios para mostrar tus próximos eventos. Nunca los cambia ni los envía.',
      photos: 'Porch guarda una copia pequeña de la foto que elijas. No sale de este teléfono.',
      camera:
        'Porch nunca usa la cámara. Su selector de fotos incluye código de cámara, que no se utiliza.',
      motion:
        'Porch nunca lee tu movimiento ni tu actividad física. Su biblioteca de ubicación incluye código para ello, que no se utiliza.',
      reminders:
        'Porch nunca lee la app Recordatorios. Su biblioteca de calendario incluye código para ello, que no se utiliza.',
    },
  },
  de: {
    openSettings: 'Handy-Einstellungen öffnen',
    prompts: {
      faceId: 'Porch nutzt Face ID zum Entsperren, wenn du die Sperre einschaltest.',
      location: 'Porch sendet deinen ungefähren Standort an Open-Meteo, um das Wetter zu zeigen.',
      calendar:
        'Porch liest deine Kalender, um deine nächsten Termine zu zeigen. Sie werden nie geändert oder gesendet.',
      photos:
        'Porch speichert eine kleine Kopie des Fotos, das du auswählst. Sie bleibt auf diesem Handy.',
      camera:
        'Porch nutzt die Kamera nie. Die Fotoauswahl enthält Kamera-Code, der ungenutzt bleibt.',
      motion:
        'Porch liest nie Bewegungs- oder Fitnessdaten. Die Standort-Bibliothek enthält Code dafür, der ungenutzt bleibt.',
      reminders:
        'Porch liest die App Erinnerungen nie. Die Kalender-Bibliothek enthält Code dafür, der ungenutzt bleibt.',
    },
  },
  fr: {
    openSettings: 'Ouvrir les réglages du téléphone',
    prompts: {
      faceId: 'Porch utilise Face ID pour se déverrouiller, si tu actives son verrouillage.',
      location: 'Porch envoie ta position approximative à Open-Meteo pour afficher la météo.',
      calendar:
        'Porch lit tes calendriers pour afficher tes prochains événements. Il ne les modifie jamais et ne les envoie nulle part.',
      photos:
        'Porch garde une petite copie de la photo que tu choisis. Elle reste sur ce téléphone.',
      camera:
        'Porch n’utilise jamais l’appareil photo. Son sélecteur de photos contient du code prévu pour cela, qui reste inutilisé.',
      motion:
        'Porch ne lit jamais tes mouvements ni ton activité physique. Sa bibliothèque de localisation contient du code prévu pour cela, qui reste inutilisé.',
      reminders:
        'Porch ne lit jamais l’app Rappels. Sa bibliothèque de calendrier contient du code prévu pour cela, qui reste inutilisé.',
    },
  },
  'pt-BR': {
    openSettings: 'Abrir configurações do celular',
    prompts: {
      faceId: 'O Porch usa o Face ID para desbloquear, se você ativar o bloqueio.',
      location: 'O Porch envia sua localização aproximada ao Open-Meteo para mostrar o clima.',
      calendar:
        'O Porch lê suas agendas para mostrar seus próximos eventos. Ele nunca as altera nem envia.',
      photos: 'O Porch guarda uma cópia pequena da foto que você escolher. Ela fica neste celular.',
      camera:
        'O Porch nunca usa a câmera. O seletor de fotos inclui código de câmera, que não é usado.',
      motion:
        'O Porch nunca lê seu movimento nem sua atividade física. A biblioteca de localização inclui código para isso, que não é usado.',
      reminders:
        'O Porch nunca lê o app Lembretes. A biblioteca de calendário inclui código para isso, que não é usado.',
    },
  },
});
