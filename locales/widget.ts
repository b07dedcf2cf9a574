import { defineMessages } from './messages';

export const widget = defineMessages({
  en: {
    fronting: 'Fronting now',
    nobody: 'Nobody',
    discreet: 'Open to see more',
    since: 'Since {{time}}',
    section: 'Widget and lock screen',
    channel: 'Lock screen',
    activity: 'Show on the lock screen',
    activityDetail: 'Who is fronting, where anyone holding the phone can read it.',
    names: 'Show names despite the lock',
    namesDetail: 'With Porch’s lock on, the widget and the lock screen otherwise show no names.',
    hint: 'To add the widget, touch and hold your home screen and look for Porch among the widgets.',
    refused:
      'The phone isn’t letting Porch show on the lock screen. You can allow it in the phone’s settings.',
  },
  es: {
    fronting: 'Al frente ahora',
    nobody: 'Nadie',
    discreet: 'Abre para ver más',
    since: 'Desde el {{time}}',
    section: 'Widget y pantalla de bloqueo',
    channel: 'Pantalla de bloqueo',
    activity: 'Mostrar en la pantalla de bloqueo',
    activityDetail: 'Quién está al frente, a la vista de cualquiera que tenga el teléfono.',
    names: 'Mostrar nombres a pesar del bloqueo',
    namesDetail:
      'Si no, con el bloqueo de Porch activado, el widget y la pantalla de bloqueo no muestran nombres.',
    hint: 'Para añadir el widget, mantén pulsada la pantalla de inicio y busca Porch entre los widgets.',
    refused:
      'El teléfono no deja que Porch aparezca en la pantalla de bloqueo. Puedes permitirlo en los ajustes del teléfono.',
  },
  de: {
    fronting: 'Gerade vorne',
    nobody: 'Niemand',
    discreet: 'Öffnen, um mehr zu sehen',
    since: 'Seit {{time}}',
    section: 'Widget und Sperrbildschirm',
    channel: 'Sperrbildschirm',
    activity: 'Auf dem Sperrbildschirm anzeigen',
    activityDetail: 'Wer vorne ist, lesbar für alle, die das Handy in der Hand haben.',
    names: 'Namen trotz Sperre anzeigen',
    namesDetail:
      'Sonst zeigen Widget und Sperrbildschirm keine Namen, solange die Sperre von Porch an ist.',
    hint: 'Um das Widget hinzuzufügen, halte den Startbildschirm gedrückt und suche Porch bei den Widgets.',
    refused:
      'Das Handy lässt Porch nicht auf den Sperrbildschirm. Du kannst es in den Einstellungen des Handys erlauben.',
  },
  fr: {
    fronting: 'Au front',
    nobody: 'Personne',
    discreet: 'Ouvre pour en voir plus',
    since: 'Depuis le {{time}}',
    section: 'Widget et écran verrouillé',
    channel: 'Écran verrouillé',
    activity: 'Afficher sur l’écran verrouillé',
    activityDetail: 'Qui est au front, visible par toute personne qui tient le téléphone.',
    names: 'Afficher les noms malgré le verrouillage',
    namesDetail:
      'Sinon, avec le verrouillage de Porch, le widget et l’écran verrouillé n’affichent aucun nom.',
    hint: 'Pour ajouter le widget, appuie longuement sur l’écran d’accueil et cherche Porch parmi les widgets.',
    refused:
      'Le téléphone n’autorise pas Porch sur l’écran verrouillé. Tu peux l’autoriser dans les réglages du téléphone.',
  },
  'pt-BR': {
    fronting: 'No front agora',
    nobody: 'Ninguém',
    discreet: 'Abra para ver mais',
    since: 'Desde {{time}}',
    section: 'Widget e tela de bloqueio',
    channel: 'Tela de bloqueio',
    activity: 'Mostrar na tela de bloqueio',
    activityDetail: 'Quem está no front, à vista de qualquer pessoa com o celular na mão.',
    names: 'Mostrar nomes apesar do bloqueio',
    namesDetail:
      'Caso contrário, com o bloqueio do Porch ativado, o widget e a tela de bloqueio não mostram nomes.',
    hint: 'Para adicionar o widget, toque e segure a tela inicial e procure o Porch entre os widgets.',
    refused:
      'O celular não deixa o Porch aparecer na tela de bloqueio. Você pode permitir nas configurações do celular.',
  },
});
