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
    },
  },
});
