import { screen } from '@testing-library/react-native';

const listTextProps = () =>
  screen.root.findAll((node) => node.type === 'Text').map((node) => node.props);

/**
 * Lists the texts that were rendered during `runAction`, on covered screens too. React gives a host
 * element new props each time that it renders it.
 */
export async function listRerenderedTexts(runAction) {
  const previousProps = new Set(listTextProps());
  await runAction();
  return listTextProps()
    .filter((props) => !previousProps.has(props))
    .map((props) => [props.children].flat().join(''));
}
