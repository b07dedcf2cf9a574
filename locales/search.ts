import { defineMessages } from './messages';

export const search = defineMessages({
  en: {
    field: 'Words to find',
    hint: 'Find words in profiles, groups, notes, chat, the journal, polls and front notes.',
    frontNotes: 'Front notes',
    showAll: 'All results in {{place}}',
    everywhere: 'Search everywhere',
  },
  es: {
    field: 'Palabras que buscar',
    hint: 'Busca palabras en perfiles, grupos, notas, el chat, el diario, encuestas y notas del frente.',
    frontNotes: 'Notas del frente',
    showAll: 'Todos los resultados en {{place}}',
    everywhere: 'Buscar en todo',
  },
  de: {
    field: 'Suchbegriffe',
    hint: 'Finde Wörter in Profilen, Gruppen, Notizen, Chat, Tagebuch, Umfragen und Front-Notizen.',
    frontNotes: 'Front-Notizen',
    showAll: 'Alle Treffer in {{place}}',
    everywhere: 'Überall suchen',
  },
  fr: {
    field: 'Mots à chercher',
    hint: 'Trouve des mots dans les profils, groupes, notes, discussions, le journal, les sondages et les notes de front.',
    frontNotes: 'Notes de front',
    showAll: 'Tous les résultats dans {{place}}',
    everywhere: 'Chercher partout',
  },
  'pt-BR': {
    field: 'Palavras a buscar',
    hint: 'Encontre palavras em perfis, grupos, recados, chat, diário, enquetes e notas de front.',
    frontNotes: 'Notas de front',
    showAll: 'Todos os resultados em {{place}}',
    everywhere: 'Buscar em tudo',
  },
});
