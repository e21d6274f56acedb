<p>
  You can choose an excellent typeface and still produce a tiring paragraph. The usual cause is three settings
  left at their defaults: size, line height and line length. They depend on one another, so whenever you
  change one, look again at the other two.
</p>
<h2>Start with the size you see</h2>
<p>
  The number in the size field describes an invisible square against which the letters were drawn. It does not
  describe the letters. Many Naskh typefaces look smaller than a Latin face at the same size, because
  ascenders and descenders take up so much of the height. Put two paragraphs side by side and adjust until
  they are equally easy to read. The numbers need not match.
</p>
<h2>Leave room above and below</h2>
<p>
  Between two lines of Arabic, the descenders and dots of one meet the hamzas and vowel marks of the next.
  Arabic therefore usually needs more leading than Latin. Start from these values and adjust for the typeface:
</p>
<ul>
  <li><strong>Running text:</strong> 1.6 to 1.8 times the type size, against 1.4 to 1.6 for Latin.</li>
  <li><strong>Headings:</strong> 1.3 to 1.5, checking every point where the lines approach.</li>
  <li><strong>Fully vowelled text:</strong> about twice the type size, sometimes more.</li>
</ul>
<p>
  Test with the hardest words: deep descenders on one line, stacked marks directly beneath. If they touch, or
  a button clips the top of a hamza, the setting is too tight. If the lines drift into separate stripes, it is
  too loose.
</p>
<h2>Line length</h2>
<p>
  At the end of each line the eye jumps back to find the next, and long lines make it easier to miss. In
  print, try 10 to 14 Arabic words a line, and accept fewer on a phone. When a line must be longer, add
  leading. Give a subheading more space above than below, so that it belongs to the text it introduces.
</p>
<h2>Two Latin habits to leave behind</h2>
<p>
  The first is tracking. Arabic letters are joined, and adding space can break the joins and spoil the shape
  of the word. For emphasis use weight or colour, and avoid mechanical slanting.
</p>
<p>
  The second is justifying with word spaces alone, which opens holes in a narrow column. Arabic has the
  kashida, a lengthened join, but it suits some positions and not others. Do not type elongation characters
  into digital text: they remain when lines reflow, and can defeat searches. On screen, right-aligned text
  with a ragged left edge is the safest choice.
</p>
<blockquote>
  <p>Judge a paragraph with real text, at its real size, on the device where it will be read.</p>
</blockquote>
<h2>Exercise</h2>
<ol>
  <li>Take an Arabic paragraph of about 80 words, with one sentence fully vowelled.</li>
  <li>Set it in a 340-pixel column at line heights of 1.3, 1.7 and 2.1.</li>
  <li>Read all three on your phone and circle every collision.</li>
  <li>
    Set an English translation beside the best one, match their density, and post both with your values.
  </li>
</ol>
