export const GlancePanel: (props: { phone: string }) => null = () => null;
