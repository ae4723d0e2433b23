import Head from 'expo-router/head';

const APP_NAME = 'Rightaway';

export function DocumentTitle({ title }: { title: string }) {
  return (
    <Head>
      <title>{title === APP_NAME ? title : `${title} · ${APP_NAME}`}</title>
    </Head>
  );
}
