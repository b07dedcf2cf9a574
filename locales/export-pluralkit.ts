import { defineMessages } from './messages';

export const exportPluralKit = defineMessages({
  en: {
    title: 'For PluralKit',
    about:
      'In a direct message to PluralKit, send pk;import with this file attached. It updates the profiles that are already there with what is written here.',
    holds:
      'Holds: the system’s profile, {{members}}, groups and switches. Custom fronts become PluralKit members. No photos or notes.',
    limits:
      'Descriptions are cut to 1,000 characters, and only the latest 100,000 switches fit. PluralKit normally takes up to 1,000 profiles and 250 groups.',
    private: 'Mark everything private',
    privateHint: 'Also what is public in PluralKit now',
    onlyNew: 'Leave out switches from PluralKit',
    onlyNewHint: 'It would list them twice. Turn this off for a new PluralKit system.',
    action: 'Export for PluralKit',
  },
  es: {
    title: 'Para PluralKit',
    about:
      'En un mensaje directo a PluralKit, envía pk;import con este archivo adjunto. Actualiza los perfiles que ya están allí con lo escrito aquí.',
    holds:
      'Incluye: el perfil del sistema, {{members}}, grupos y cambios. Los frentes personalizados pasan a ser miembros de PluralKit. Sin fotos ni notas.',
    limits:
      'Las descripciones se recortan a 1000 caracteres y solo caben los últimos 100 000 cambios. PluralKit suele aceptar hasta 1000 perfiles y 250 grupos.',
    private: 'Marcar todo como privado',
    privateHint: 'También lo que ahora es público en PluralKit',
    onlyNew: 'Omitir los cambios de PluralKit',
    onlyNewHint: 'Aparecerían dos veces. Desactívalo para un sistema nuevo de PluralKit.',
    action: 'Exportar para PluralKit',
  },
  de: {
    title: 'Für PluralKit',
    about:
      'Sende PluralKit in einer Direktnachricht pk;import mit dieser Datei. Profile, die es dort schon gibt, werden mit dem aktualisiert, was hier steht.',
    holds:
      'Enthält: das Systemprofil, {{members}}, Gruppen und Wechsel. Eigene Fronts werden zu PluralKit-Mitgliedern. Keine Fotos oder Notizen.',
    limits:
      'Beschreibungen werden auf 1.000 Zeichen gekürzt, und nur die letzten 100.000 Wechsel passen. PluralKit nimmt normalerweise bis zu 1.000 Profile und 250 Gruppen.',
    private: 'Alles als privat markieren',
    privateHint: 'Auch was in PluralKit jetzt öffentlich ist',
    onlyNew: 'Wechsel aus PluralKit weglassen',
    onlyNewHint: 'Sie stünden dort doppelt. Schalte das für ein neues PluralKit-System aus.',
    action: 'Für PluralKit exportieren',
  },
  fr: {
    title: 'Pour PluralKit',
    about:
      'En message privé à PluralKit, envoie pk;import avec ce fichier joint. Les profils qui y sont déjà sont mis à jour avec ce qui est écrit ici.',
    holds:
      'Contient : le profil du système, {{members}}, groupes et switchs. Les fronts personnalisés deviennent des membres PluralKit. Ni photos ni notes.',
    limits:
      'Les descriptions sont coupées à 1 000 caractères, et seuls les 100 000 derniers switchs tiennent. PluralKit accepte en général jusqu’à 1 000 profils et 250 groupes.',
    private: 'Tout marquer comme privé',
    privateHint: 'Même ce qui est public dans PluralKit',
    onlyNew: 'Omettre les switchs venus de PluralKit',
    onlyNewHint: 'Ils y figureraient deux fois. Désactive ceci pour un nouveau système PluralKit.',
    action: 'Exporter pour PluralKit',
  },
  'pt-BR': {
    title: 'Para o PluralKit',
    about:
      'Em uma mensagem direta ao PluralKit, envie pk;import com este arquivo anexado. Os perfis que já estão lá são atualizados com o que está escrito aqui.',
    holds:
      'Inclui: o perfil do sistema, {{members}}, grupos e trocas. Fronts personalizados viram membros do PluralKit. Sem fotos nem notas.',
    limits:
      'As descrições são cortadas em 1.000 caracteres, e só cabem as últimas 100.000 trocas. O PluralKit costuma aceitar até 1.000 perfis e 250 grupos.',
    private: 'Marcar tudo como privado',
    privateHint: 'Também o que agora é público no PluralKit',
    onlyNew: 'Deixar de fora as trocas do PluralKit',
    onlyNewHint: 'Elas apareceriam duas vezes. Desative para um sistema novo do PluralKit.',
    action: 'Exportar para o PluralKit',
  },
});
