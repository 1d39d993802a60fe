import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

export function SearchField({ label, value, onChange, ...props }) {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      value={value}
      onChange={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={80}
      leading={<Icon name="search" size={18} color="muted" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            variant="plain"
            onPress={() => onChange('')}
            style={styles.clearButton}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.md },
});
