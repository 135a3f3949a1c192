import { useStyles } from './Choices.styles';
import { FieldFrame } from './Field';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Tappable } from './Tappable';
import { Words } from './Words';

interface ChipProps {
  label: string;
  chosen: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  disabled?: boolean;
}

/** One option. By itself it is a filter that is on or off. */
export function Chip({ label, chosen, role = 'checkbox', ...props }: ChipProps) {
  const styles = useStyles();
  return (
    <Tappable
      role={role}
      aria-checked={chosen}
      {...props}
      style={[styles.chip, chosen && styles.chosen, props.disabled && styles.disabled]}>
      {chosen && <Icon name="checkmark" tone="action" size={16} maxScale={2} />}
      {props.disabled && <Icon name="ban-outline" tone="quiet" size={16} maxScale={2} />}
      <Words variant="label" tone={chosen ? 'action' : 'quiet'} strong={chosen}>
        {label}
      </Words>
    </Tappable>
  );
}

interface Props<Value> {
  label: string;
  labelHidden?: boolean;
  hint?: string;
  error?: string;
  options: readonly { value: Value; label: string; disabled?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Chooses one of a few. */
export function Choices<Value>({ options, value, onChange, ...frame }: Props<Value>) {
  return (
    <FieldFrame {...frame}>
      <Row role="radiogroup" aria-label={frame.label}>
        {options.map(({ value: option, ...chip }) => (
          <Chip
            key={chip.label}
            role="radio"
            chosen={option === value}
            onPress={() => onChange(option)}
            {...chip}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
