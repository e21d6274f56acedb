<p>
  When Arabic and English share a page, two readers enter from opposite sides, and most will read only half of
  it. Each should find the beginning at once, reach the end without tripping over the other language, and
  never feel that their text was added afterwards.
</p>
<h2>Three structures</h2>
<ul>
  <li>
    <strong>Side by side:</strong> Arabic on the right and English on the left, each starting from its outer
    edge. This suits wide pages and exhibition panels.
  </li>
  <li>
    <strong>Stacked:</strong> one above the other. This suits signs, packaging and narrow spaces, and gives
    the upper language priority.
  </li>
  <li>
    <strong>Separate:</strong> each language takes one side of the sheet or one end of the book. This suits
    long texts, since Arabic books open from the opposite end.
  </li>
</ul>
<p>
  Side by side, the line endings meet in the middle, so widen the gutter. When stacked, two short phrases can
  drift apart if each keeps to its own edge, and may share an axis instead. Paragraphs should always align to
  the side where their reading starts. Keep one structure throughout a project.
</p>
<h2>Equal does not mean identical</h2>
<p>
  The texts will differ in length. Do not stretch or shrink one to make them end together. Hang both from a
  shared horizontal line, let their endings fall freely, and begin the next section below the longer.
</p>
<img
  src="type-specimen.jpg"
  alt="A Latin and an Arabic letter of similar stroke weight and different heights"
  width="1200"
  height="900"
/>
<p>
  These letters differ in height but are close in weight, and you want the same of paragraphs. Step back until
  both texts become grey areas; if one is darker, adjust its weight or size. Since Arabic needs more leading,
  either use its leading for both or choose values that meet regularly. At 18 and 15 points, five Arabic lines
  equal six English ones.
</p>
<h2>What can be shared?</h2>
<p>
  Pictures, maps and prices rarely need repeating. On a menu, prices can occupy a central column that both
  readers reach. Take care with sequences, though: three pictures in a row will be read in opposite orders, so
  number them or run them downwards. Never flip a photograph to suit the direction, because writing, faces and
  buildings flip with it.
</p>
<p>
  Finally, check the details. Arabic has its own comma and question mark, and paragraph direction is a
  separate setting from alignment. If a full stop appears at the wrong end, correct the direction instead of
  moving it by hand.
</p>
<p>
  If you do not read one of the languages, have the final file checked by someone who does. Correct text can
  break when pasted between programs.
</p>
<blockquote>
  <p>Cover each language in turn, and check that what remains is enough for its reader.</p>
</blockquote>
<h2>Exercise</h2>
<ol>
  <li>Write a bilingual exhibition invitation with a title, 50 words of text, a date and a venue.</li>
  <li>Lay it out at A5 twice, side by side and stacked, with one shared picture.</li>
  <li>Ask a reader of each language to point to where they start, and then to find the date.</li>
  <li>Fix whatever made them hesitate, and post the better version with your reasons.</li>
</ol>
