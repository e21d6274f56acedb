<p>
  Every page of a booklet can be sound, and the whole still be dull by the middle. Readers experience pages
  one after another, and respond to what repeats and what changes. That is rhythm, and its raw material is the
  space you leave between things.
</p>
<h2>Two scales of space</h2>
<p>
  Small spaces lie between lines, list items, and a picture and its caption. They make reading easy. Large
  spaces are the margins and the areas between blocks, and they set the tone. A packed sale leaflet suggests
  plenty, while a spacious catalogue asks you to slow down. Each is right for its occasion.
</p>
<p>
  A crowded page may have enough space, badly scattered. Pull related elements together and collect what you
  save into one area that reaches the edge. A hole trapped between four blocks looks like a missing picture.
</p>
<h2>Repetition creates expectation</h2>
<img
  src="tile-pattern.jpg"
  alt="Eight-pointed stars repeating at a fixed interval in alternating colours"
  width="1200"
  height="900"
/>
<p>
  This pattern repeats one star at a fixed interval. The shape stays, the colour alternates, and small red
  diamonds add a lighter beat. If shape, colour and interval all changed, the order would vanish. Do the same
  with pages: fix the heading position, margins and page number, and let picture size and the amount of text
  vary.
</p>
<p>
  Base vertical spaces on the line height. If that is 28 pixels, try 14 beneath a heading, 28 between
  paragraphs and 56 before a section. The length of the pause then says whether a thought or a topic has
  ended. Check by eye, because an Arabic text box reserves room for vowel marks and can make a gap look larger
  than its number.
</p>
<h2>Plan the whole sequence</h2>
<p>
  Before detailing any page, draw them all as thumbnails on one sheet, in reading order. You will see at once
  where four dense pages run together or two large pictures compete. Follow a dense passage with a quiet page,
  and save the largest picture for the most important moment. Design facing pages together, since they are
  seen as one surface.
</p>
<p>
  In an Arabic book the left-hand page is revealed first as you turn, which makes it a good position for a
  chapter opening. The same thinking applies to slides and scrolling pages. On a phone, however, a large gap
  at the foot of the screen can suggest that the content has ended.
</p>
<p>
  When content does not fit, cut text or a picture before trimming margins. A little squeezing everywhere
  erases the difference between quiet and dense.
</p>
<blockquote><p>Keep most things constant, so that the thing you change has an effect.</p></blockquote>
<h2>Exercise</h2>
<ol>
  <li>Plan an eight-page booklet about a market in your city, using thumbnails only.</li>
  <li>Label each page quiet, medium or dense, avoiding three of a kind in a row.</li>
  <li>Design one dense and one quiet spread, with the same grid and only three vertical spacings.</li>
  <li>Print and turn the pages. Post them with the plan, marking where the climax falls.</li>
</ol>
