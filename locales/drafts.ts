import { defineMessages } from './messages';

export const drafts = defineMessages({
  en: {
    kept: 'Not saved yet. What you typed is kept for next time.',
    discard: 'Discard changes',
    differs: 'Changed earlier and not saved yet: {{fields}}',
    begun: 'Begun {{time}}',
    begunBy: 'Begun {{time}}, while {{name}} was here',
    merged: 'Also holds what was saved meanwhile, so check it: {{fields}}',
  },
  es: {
    kept: 'Aún no se guardó. Lo que escribiste se conserva para la próxima vez.',
    discard: 'Descartar cambios',
    differs: 'Cambiado antes y aún sin guardar: {{fields}}',
    begun: 'Empezado: {{time}}',
    begunBy: 'Empezado: {{time}}, cuando estaba {{name}}',
    merged: 'También incluye lo guardado entretanto, así que revísalo: {{fields}}',
  },
  de: {
    kept: 'Noch nicht gespeichert. Deine Eingaben bleiben fürs nächste Mal erhalten.',
    discard: 'Änderungen verwerfen',
    differs: 'Vorher geändert und noch nicht gespeichert: {{fields}}',
    begun: 'Begonnen: {{time}}',
    begunBy: 'Begonnen: {{time}}, als {{name}} da war',
    merged: 'Enthält auch, was inzwischen gespeichert wurde, bitte prüfen: {{fields}}',
  },
  fr: {
    kept: 'Pas encore enregistré. Ta saisie est gardée pour la prochaine fois.',
    discard: 'Abandonner les modifications',
    differs: 'Modifié plus tôt et pas encore enregistré : {{fields}}',
    begun: 'Commencé : {{time}}',
    begunBy: 'Commencé : {{time}}, quand {{name}} était là',
    merged: 'Contient aussi ce qui a été enregistré entre-temps, à vérifier : {{fields}}',
  },
  'pt-BR': {
    kept: 'Ainda não foi salvo. O que você digitou fica guardado para a próxima vez.',
    discard: 'Descartar alterações',
    differs: 'Alterado antes e ainda não salvo: {{fields}}',
    begun: 'Começado: {{time}}',
    begunBy: 'Começado: {{time}}, quando {{name}} estava aqui',
    merged: 'Também inclui o que foi salvo nesse meio-tempo, então confira: {{fields}}',
  },
});
