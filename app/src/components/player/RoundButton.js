import { createThemedStyles, radii } from '../../styles';
import { IconButton } from '../ui';

/** An IconButton on a dark disc, which stays readable over any picture. */
export function RoundButton({ style, ...props }) {
  const styles = useStyles();
  return <IconButton color="onHero" style={[styles.button, style]} {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { borderRadius: radii.pill, backgroundColor: colors.playerScrim },
}));
