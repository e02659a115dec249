import { useNow } from './use-now';
import { useWords } from './use-words';

/** Says how long ago something was, and gives its day once that is more than a week. */
export function useAge(): (instant: string) => string {
  const { t, format } = useWords();
  const now = useNow();
  return (instant) => {
    const minutes = Math.floor((now.getTime() - Date.parse(instant)) / 60_000);
    const hours = Math.floor(minutes / 60);
    const days = Math.floor(hours / 24);
    if (minutes < 1) return t('age.justNow');
    if (hours < 1) return t('age.minutes', { minutes });
    if (days < 1) return t('age.hours', { count: hours });
    return days <= 7 ? t('age.days', { count: days }) : format.day(instant, now);
  };
}
