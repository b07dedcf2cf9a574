import { defineMessages } from './messages';

export const systemProfile = defineMessages({
  en: {
    title: 'System profile',
    detail: 'Name, picture and description',
    edit: 'Edit system profile',
    empty: 'A name, a picture and a few words for all of you together, if you like.',
  },
  es: {
    title: 'Perfil del sistema',
    detail: 'Nombre, imagen y descripción',
    edit: 'Editar el perfil del sistema',
    empty: 'Un nombre, una imagen y unas palabras para todo el sistema, si quieres.',
  },
  de: {
    title: 'Systemprofil',
    detail: 'Name, Bild und Beschreibung',
    edit: 'Systemprofil bearbeiten',
    empty: 'Ein Name, ein Bild und ein paar Worte für das ganze System, wenn du magst.',
  },
  fr: {
    title: 'Profil du système',
    detail: 'Nom, image et description',
    edit: 'Modifier le profil du système',
    empty: 'Un nom, une image et quelques mots pour tout le système, si tu veux.',
  },
  'pt-BR': {
    title: 'Perfil do sistema',
    detail: 'Nome, imagem e descrição',
    edit: 'Editar o perfil do sistema',
    empty: 'Um nome, uma imagem e algumas palavras para todo o sistema, se quiser.',
  },
});
