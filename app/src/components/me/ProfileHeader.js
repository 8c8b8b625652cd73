import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAuth } from '../../context/AuthContext';
import { useLocalizedName } from '../../hooks/useLocalizedName';
import { useProfile } from '../../hooks/useProfile';
import { useSubjects } from '../../hooks/useSubjects';
import { spacing } from '../../styles';
import { Button, Decoration, IconCircle, Text } from '../ui';

export function ProfileHeader() {
  const { t } = useTranslation('me');
  const navigation = useNavigation();
  const localizeName = useLocalizedName();
  const { user } = useAuth();
  const { targetTier, track, specialSubject } = useProfile().data;
  const subject = useSubjects().data?.items.find(({ code }) => code === specialSubject);
  const goalParts = [
    t(`targets.${targetTier}`),
    t(`profile:tracks.${track}`),
    localizeName(subject?.shortName),
  ];

  return (
    <View style={styles.header}>
      <Decoration>
        <IconCircle name={user.displayName} size={64} />
      </Decoration>
      <View style={styles.text}>
        <Text role="heading" variant="figure" numberOfLines={2}>
          {user.displayName}
        </Text>
        <Text variant="caption" color="textMuted">
          {goalParts.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <Button
        variant="secondary"
        size="small"
        label={t('edit')}
        aria-label={t('editGoal')}
        onPress={() => navigation.navigate('EditProfile')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
