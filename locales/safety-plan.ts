import { defineMessages } from './messages';

export const safetyPlan = defineMessages({
  en: {
    intro: 'Yours together, for hard moments.',
    addTo: 'Add to {{section}}',
    editItem: 'Edit: {{text}}',
    deleteTitle: 'Delete this from the plan?',
    warningSigns: {
      title: 'Warning signs',
      prompt: 'What tells you that things are getting hard?',
    },
    copingSteps: {
      title: 'Coping steps',
      prompt: 'What can you do on your own that helps, even a little?',
    },
    peopleAndPlaces: {
      title: 'People and places',
      prompt: 'Who can you reach, and where can you go?',
    },
    reasons: {
      title: 'Reasons',
      prompt: 'What is worth holding on for? Small things count.',
    },
    safeEnvironment: {
      title: 'Making the environment safe',
      prompt: 'What can you put away or change to be safer?',
    },
    emergency: 'In immediate danger, call your local emergency number.',
    phone: 'Phone number (optional)',
    phoneHint: 'With a number, you can call or text them from the crisis screen.',
    notAPhoneNumber: 'Type one phone number, in digits. It can start with +.',
    reorder: 'Reorder',
    moveUp: 'Move up: {{text}}',
    moveDown: 'Move down: {{text}}',
    place: 'Place {{place}} of {{total}}',
  },
  es: {
    intro: 'De todo el sistema, para momentos difíciles.',
    addTo: 'Añadir a «{{section}}»',
    editItem: 'Editar: {{text}}',
    deleteTitle: '¿Eliminar esto del plan?',
    warningSigns: {
      title: 'Señales de alerta',
      prompt: '¿Qué te indica que las cosas se están poniendo difíciles?',
    },
    copingSteps: {
      title: 'Pasos que ayudan',
      prompt: '¿Qué puedes hacer por tu cuenta que ayude, aunque sea un poco?',
    },
    peopleAndPlaces: {
      title: 'Personas y lugares',
      prompt: '¿A quién puedes acudir y adónde puedes ir?',
    },
    reasons: {
      title: 'Razones',
      prompt: '¿Por qué vale la pena seguir? Las cosas pequeñas cuentan.',
    },
    safeEnvironment: {
      title: 'Hacer seguro el entorno',
      prompt: '¿Qué puedes guardar o cambiar para estar más a salvo?',
    },
    emergency: 'Si hay peligro inmediato, llama al número de emergencias local.',
    phone: 'Teléfono (opcional)',
    phoneHint: 'Con un número, puedes llamar o escribir desde la pantalla de crisis.',
    notAPhoneNumber: 'Escribe un solo número, en cifras. Puede empezar por +.',
    reorder: 'Ordenar',
    moveUp: 'Subir: {{text}}',
    moveDown: 'Bajar: {{text}}',
    place: 'Posición {{place}} de {{total}}',
  },
  de: {
    intro: 'Für das ganze System, in schweren Momenten.',
    addTo: 'Zu „{{section}}“ hinzufügen',
    editItem: 'Bearbeiten: {{text}}',
    deleteTitle: 'Das aus dem Plan löschen?',
    warningSigns: {
      title: 'Warnzeichen',
      prompt: 'Woran merkst du, dass es schwer wird?',
    },
    copingSteps: {
      title: 'Schritte, die helfen',
      prompt: 'Was kannst du selbst tun, das hilft, auch nur ein wenig?',
    },
    peopleAndPlaces: {
      title: 'Menschen und Orte',
      prompt: 'Wen kannst du erreichen, und wohin kannst du gehen?',
    },
    reasons: {
      title: 'Gründe',
      prompt: 'Wofür lohnt es sich weiterzumachen? Kleine Dinge zählen.',
    },
    safeEnvironment: {
      title: 'Die Umgebung sicher machen',
      prompt: 'Was kannst du wegräumen oder ändern, um sicherer zu sein?',
    },
    emergency: 'Ruf bei akuter Gefahr den örtlichen Notruf an.',
    phone: 'Telefonnummer (optional)',
    phoneHint: 'Mit einer Nummer kannst du von der Krisenseite aus anrufen oder schreiben.',
    notAPhoneNumber: 'Gib eine Telefonnummer in Ziffern ein. Sie darf mit + beginnen.',
    reorder: 'Sortieren',
    moveUp: 'Nach oben: {{text}}',
    moveDown: 'Nach unten: {{text}}',
    place: 'Platz {{place}} von {{total}}',
  },
  fr: {
    intro: 'Pour tout le système, dans les moments difficiles.',
    addTo: 'Ajouter à « {{section}} »',
    editItem: 'Modifier : {{text}}',
    deleteTitle: 'Supprimer ceci du plan ?',
    warningSigns: {
      title: 'Signes d’alerte',
      prompt: 'Qu’est-ce qui t’indique que ça devient difficile ?',
    },
    copingSteps: {
      title: 'Gestes qui aident',
      prompt: 'Que peux-tu faire par toi-même qui aide, même un peu ?',
    },
    peopleAndPlaces: {
      title: 'Personnes et lieux',
      prompt: 'Qui peux-tu joindre, et où peux-tu aller ?',
    },
    reasons: {
      title: 'Raisons',
      prompt: 'Qu’est-ce qui te donne envie de tenir ? Les petites choses comptent.',
    },
    safeEnvironment: {
      title: 'Sécuriser l’environnement',
      prompt: 'Que peux-tu ranger ou changer pour être plus en sécurité ?',
    },
    emergency: 'En cas de danger immédiat, appelle le numéro d’urgence local.',
    phone: 'Numéro de téléphone (facultatif)',
    phoneHint: 'Avec un numéro, tu peux appeler ou écrire depuis l’écran de crise.',
    notAPhoneNumber: 'Saisis un seul numéro, en chiffres. Il peut commencer par +.',
    reorder: 'Réordonner',
    moveUp: 'Monter : {{text}}',
    moveDown: 'Descendre : {{text}}',
    place: 'Position {{place}} sur {{total}}',
  },
  'pt-BR': {
    intro: 'De todo o sistema, para momentos difíceis.',
    addTo: 'Adicionar a “{{section}}”',
    editItem: 'Editar: {{text}}',
    deleteTitle: 'Excluir isto do plano?',
    warningSigns: {
      title: 'Sinais de alerta',
      prompt: 'O que mostra que as coisas estão ficando difíceis?',
    },
    copingSteps: {
      title: 'Passos que ajudam',
      prompt: 'O que você pode fazer por conta própria que ajuda, mesmo que pouco?',
    },
    peopleAndPlaces: {
      title: 'Pessoas e lugares',
      prompt: 'Com quem você pode falar e para onde pode ir?',
    },
    reasons: {
      title: 'Motivos',
      prompt: 'Pelo que vale a pena continuar? Coisas pequenas contam.',
    },
    safeEnvironment: {
      title: 'Deixar o ambiente seguro',
      prompt: 'O que você pode guardar ou mudar para ter mais segurança?',
    },
    emergency: 'Em perigo imediato, ligue para o número de emergência local.',
    phone: 'Telefone (opcional)',
    phoneHint: 'Com um número, você pode ligar ou escrever pela tela de crise.',
    notAPhoneNumber: 'Digite um só número, em algarismos. Pode começar com +.',
    reorder: 'Reordenar',
    moveUp: 'Subir: {{text}}',
    moveDown: 'Descer: {{text}}',
    place: 'Posição {{place}} de {{total}}',
  },
});
