import { Platform, ScrollView, View } from 'react-native';
import { parseAnswer, type Block, type Span } from '@/chat/markdown';
import { CodeBlock } from '@/components/CodeBlock';
import { Rule } from '@/components/Rule';
import { Text } from '@/components/Text';
import { makeStyles, radius, space, useTextScale } from '@/theme';

const CELL_WIDTH = 80;

export function Markdown({ text }: { text: string }) {
  return <Blocks blocks={parseAnswer(text)} />;
}

function Blocks({ blocks }: { blocks: Block[] }) {
  const styles = useStyles();
  return (
    <View style={styles.blocks}>
      {blocks.map((block, index) => (
        <OneBlock key={index} block={block} />
      ))}
    </View>
  );
}

function OneBlock({ block }: { block: Block }) {
  const styles = useStyles();
  const cell = [styles.cell, { width: CELL_WIDTH * useTextScale() }];
  switch (block.type) {
    case 'paragraph':
    case 'heading':
      return <Spans spans={block.spans} heading={block.type === 'heading'} />;
    case 'code':
      return <CodeBlock code={block.text} copyLabel="Copy code" />;
    case 'rule':
      return <Rule />;
    case 'quote':
      return (
        <View style={styles.quote}>
          <Blocks blocks={block.blocks} />
        </View>
      );
    case 'list':
      return (
        <View role="list" style={styles.list}>
          {block.items.map(({ marker, blocks }, index) => (
            <View key={index} role="listitem" style={styles.item}>
              <Text tone="inkSoft">{marker}</Text>
              <View style={styles.fill}>
                <Blocks blocks={blocks} />
              </View>
            </View>
          ))}
        </View>
      );
    case 'table':
      return (
        <ScrollView
          horizontal
          tabIndex={0}
          style={styles.table}
          contentContainerStyle={styles.rows}
        >
          {block.rows.map((cells, row) => (
            <View key={row} style={[styles.row, row > 0 && styles.ruled]}>
              {cells.map((spans, column) => (
                <View key={column} style={cell}>
                  <Spans spans={spans} />
                </View>
              ))}
            </View>
          ))}
        </ScrollView>
      );
  }
}

function Spans({ spans, heading }: { spans: Span[]; heading?: boolean }) {
  const styles = useStyles();
  return (
    <Text selectable variant={heading ? 'title' : 'body'} weight={heading ? 'semibold' : undefined}>
      {spans.map(({ text, emphasis }, index) => (
        <Text
          key={index}
          weight={emphasis.includes('strong') ? 'semibold' : undefined}
          mono={emphasis.includes('code')}
          style={emphasis.map((kind) => kind !== 'strong' && styles[kind])}
        >
          {text}
        </Text>
      ))}
    </Text>
  );
}

const useStyles = makeStyles((c) => ({
  blocks: { gap: space.sm },
  fill: { flex: 1 },
  // iOS can't slant a font that was loaded without its italic.
  em: { fontStyle: 'italic', ...Platform.select({ ios: { fontFamily: 'System' } }) },
  del: { textDecorationLine: 'line-through' },
  code: { fontSize: 13, backgroundColor: c.well },
  quote: { paddingLeft: space.md, borderLeftWidth: 2, borderColor: c.rule },
  list: { gap: space.xs },
  item: { flexDirection: 'row', gap: space.sm, paddingLeft: space.xs },
  ruled: { borderTopWidth: 1, borderColor: c.rule },
  table: { borderWidth: 1, borderColor: c.rule, borderRadius: radius.sm },
  rows: { flexDirection: 'column', flexGrow: 1 },
  row: { flexDirection: 'row' },
  cell: { flexGrow: 1, padding: space.sm },
}));
