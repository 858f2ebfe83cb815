import { useWatch } from 'react-hook-form';

import { formatStyleRange } from '@/domain/style-comparison';
import { findStyle, getStyleRange, type StyleMetric } from '@/domain/styles';

import { useBatchForm } from './batch-form-context';

/** The chosen style's range for `metric`: as a hint, and in guided mode as a placeholder too. */
export function useStyleHint(metric: StyleMetric): { hint?: string; placeholder?: string } {
  const { form, parseContext, isGuided } = useBatchForm();
  const styleName = useWatch({ control: form.control, name: 'style' });
  const range = getStyleRange(findStyle(styleName), metric);
  if (!range) return {};
  const rangeText = formatStyleRange(metric, range, parseContext.units);
  return { hint: `Typical ${rangeText}`, placeholder: isGuided ? rangeText : undefined };
}
