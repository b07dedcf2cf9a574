import { defineMessages } from './messages';

export const lock = defineMessages({
  en: {
    title: 'Locked',
    unlock: 'Unlock',
    how: 'Use your face, fingerprint or passcode.',
    helpStaysOpen: 'Need to talk to someone? The round button works without unlocking.',
    prompt: 'Unlock Porch',
    failed: 'That didn’t unlock it. You can try again.',
    section: 'Lock',
    toggle: 'Biometric lock',
    toggleDetail:
      'Asks for your face, fingerprint or passcode on opening, and after a minute away.',
    hint: 'Anyone who can unlock this phone can unlock Porch. Crisis lines stay open while it is locked.',
    needsPasscode:
      'This phone has no passcode, so Porch can’t lock. Set one in the phone’s settings.',
    staysOff: 'The lock stays off until one unlock has worked.',
  },
  es: {
    title: 'Bloqueado',
    unlock: 'Desbloquear',
    how: 'Usa tu cara, tu huella o tu código.',
    helpStaysOpen: '¿Necesitas hablar con alguien? El botón redondo funciona sin desbloquear.',
    prompt: 'Desbloquear Porch',
    failed: 'No se desbloqueó. Puedes intentarlo de nuevo.',
    section: 'Bloqueo',
    toggle: 'Bloqueo biométrico',
    toggleDetail: 'Pide tu cara, tu huella o tu código al abrir y tras un minuto fuera.',
    hint: 'Quien pueda desbloquear este teléfono puede desbloquear Porch. Las líneas de crisis siguen disponibles con el bloqueo.',
    needsPasscode:
      'Este teléfono no tiene código, así que Porch no puede bloquearse. Pon uno en los ajustes del teléfono.',
    staysOff: 'El bloqueo sigue desactivado hasta que un desbloqueo funcione.',
  },
  de: {
    title: 'Gesperrt',
    unlock: 'Entsperren',
    how: 'Nutze dein Gesicht, deinen Fingerabdruck oder deinen Code.',
    helpStaysOpen: 'Brauchst du jemanden zum Reden? Die runde Taste funktioniert ohne Entsperren.',
    prompt: 'Porch entsperren',
    failed: 'Das Entsperren hat nicht geklappt. Du kannst es noch einmal versuchen.',
    section: 'Sperre',
    toggle: 'Biometrische Sperre',
    toggleDetail:
      'Fragt beim Öffnen und nach einer Minute Abwesenheit nach Gesicht, Fingerabdruck oder Code.',
    hint: 'Wer dieses Handy entsperren kann, kann auch Porch entsperren. Die Krisentelefone bleiben trotz Sperre erreichbar.',
    needsPasscode:
      'Dieses Handy hat keinen Code, deshalb kann Porch sich nicht sperren. Lege in den Einstellungen des Handys einen fest.',
    staysOff: 'Die Sperre bleibt aus, bis das Entsperren einmal geklappt hat.',
  },
  fr: {
    title: 'Verrouillé',
    unlock: 'Déverrouiller',
    how: 'Utilise ton visage, ton empreinte ou ton code.',
    helpStaysOpen: 'Besoin de parler à quelqu’un ? Le bouton rond fonctionne sans déverrouiller.',
    prompt: 'Déverrouiller Porch',
    failed: 'Le déverrouillage n’a pas marché. Tu peux réessayer.',
    section: 'Verrouillage',
    toggle: 'Verrouillage biométrique',
    toggleDetail:
      'Demande ton visage, ton empreinte ou ton code à l’ouverture et après une minute d’absence.',
    hint: 'Toute personne qui peut déverrouiller ce téléphone peut déverrouiller Porch. Les lignes d’écoute restent accessibles malgré le verrouillage.',
    needsPasscode:
      'Ce téléphone n’a pas de code, donc Porch ne peut pas se verrouiller. Choisis-en un dans les réglages du téléphone.',
    staysOff: 'Le verrouillage reste désactivé tant qu’un déverrouillage n’a pas réussi.',
  },
  'pt-BR': {
    title: 'Bloqueado',
    unlock: 'Desbloquear',
    how: 'Use seu rosto, sua digital ou seu código.',
    helpStaysOpen: 'Precisa falar com alguém? O botão redondo funciona sem desbloquear.',
    prompt: 'Desbloquear o Porch',
    failed: 'Não foi possível desbloquear. Você pode tentar de novo.',
    section: 'Bloqueio',
    toggle: 'Bloqueio biométrico',
    toggleDetail: 'Pede seu rosto, sua digital ou seu código ao abrir e depois de um minuto fora.',
    hint: 'Quem consegue desbloquear este celular consegue desbloquear o Porch. As linhas de apoio continuam disponíveis com o bloqueio.',
    needsPasscode:
      'Este celular não tem código, então o Porch não pode ser bloqueado. Defina um nas configurações do celular.',
    staysOff: 'O bloqueio continua desativado até um desbloqueio dar certo.',
  },
});
