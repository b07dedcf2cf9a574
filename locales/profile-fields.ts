import { defineMessages } from './messages';

export const profileFields = defineMessages({
  en: {
    detail: 'Rename or move them for everyone',
    lead: 'Every profile is offered these fields. A change here applies to everyone.',
    empty: 'No fields yet. Add one while editing a profile, and every profile is offered it.',
    used_one: 'In {{count, number}} profile',
    used_other: 'In {{count, number}} profiles',
    rename: 'Rename field',
    up: 'Move {{name}} up',
    down: 'Move {{name}} down',
    combines: 'This name is in use, so the two fields become one. Every value is kept.',
  },
  es: {
    detail: 'Renombrarlos o moverlos en todos los perfiles',
    lead: 'Estos campos se ofrecen en cada perfil. Un cambio aquí se aplica a todos.',
    empty: 'Aún no hay campos. Añade uno al editar un perfil y se ofrecerá en todos.',
    used_one: 'En {{count, number}} perfil',
    used_other: 'En {{count, number}} perfiles',
    rename: 'Renombrar campo',
    up: 'Subir {{name}}',
    down: 'Bajar {{name}}',
    combines:
      'Este nombre ya se usa, así que los dos campos se unen. Se conservan todos los valores.',
  },
  de: {
    detail: 'Für alle umbenennen oder verschieben',
    lead: 'Diese Felder werden in jedem Profil angeboten. Eine Änderung hier gilt für alle.',
    empty:
      'Noch keine Felder. Füge beim Bearbeiten eines Profils eines hinzu, dann wird es überall angeboten.',
    used_one: 'In {{count, number}} Profil',
    used_other: 'In {{count, number}} Profilen',
    rename: 'Feld umbenennen',
    up: '{{name}} nach oben',
    down: '{{name}} nach unten',
    combines: 'Diesen Namen gibt es schon, also werden beide Felder eines. Alle Inhalte bleiben.',
  },
  fr: {
    detail: 'Les renommer ou les déplacer pour tout le monde',
    lead: 'Ces champs sont proposés dans chaque profil. Un changement ici vaut pour tout le monde.',
    empty: 'Pas encore de champ. Ajoutes-en un en modifiant un profil, et il sera proposé partout.',
    used_one: 'Dans {{count, number}} profil',
    used_other: 'Dans {{count, number}} profils',
    rename: 'Renommer le champ',
    up: 'Monter {{name}}',
    down: 'Descendre {{name}}',
    combines:
      'Ce nom existe déjà : les deux champs n’en feront qu’un. Toutes les valeurs sont gardées.',
  },
  'pt-BR': {
    detail: 'Renomear ou mover em todos os perfis',
    lead: 'Estes campos são oferecidos em cada perfil. Uma mudança aqui vale para todos.',
    empty: 'Ainda não há campos. Adicione um ao editar um perfil e ele será oferecido em todos.',
    used_one: 'Em {{count, number}} perfil',
    used_other: 'Em {{count, number}} perfis',
    rename: 'Renomear campo',
    up: 'Subir {{name}}',
    down: 'Descer {{name}}',
    combines:
      'Este nome já está em uso, então os dois campos viram um só. Todos os valores são mantidos.',
  },
});
