import { Header, HeaderText } from '../../components/header';

export function WordmarkHeader({ left = null, right }) {
  const wordmark = (
    <HeaderText variant="title">
      Ink
      <HeaderText variant="title" color="headerAccent">
        field
      </HeaderText>
    </HeaderText>
  );
  return <Header title={wordmark} left={left} right={right} />;
}
