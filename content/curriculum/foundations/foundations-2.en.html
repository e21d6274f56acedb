<p>
  Before you read a word of a menu, you already know how many sections it has and which price belongs to which
  dish. The eye forms groups by itself. The Gestalt psychologists studied this in the early twentieth century,
  and their principles remain among the most useful things a designer can learn.
</p>
<h2>Proximity</h2>
<p>
  Things that are close together are seen as one. In practice, the space inside a group must be clearly
  smaller than the space between groups. If a dish sits 8 pixels from its description, leave 24 before the
  next dish. With equal gaps, people have to read everything to discover what belongs to what.
</p>
<p>
  Arabic writing depends on this principle. A dot belongs to the nearest letter, and the four unjoined letters
  of وردة read as one word because they are closer to each other than to the next word.
</p>
<h2>Similarity</h2>
<p>
  We expect things that share a colour, shape or size to share a function. If links are blue, every blue word
  promises to be a link. Give elements with the same job the same appearance, and never vary it merely for
  interest.
</p>
<img
  src="tile-pattern.jpg"
  alt="A pattern of eight-pointed stars in which the yellow stars form vertical columns"
  width="1200"
  height="900"
/>
<p>
  These stars are evenly spaced in both directions, yet the yellow ones form columns. Colour alone makes the
  group. Now look at the dark blue between them, and the background becomes a shape too.
</p>
<h2>Figure and ground</h2>
<p>
  The eye divides a scene into a figure and the ground behind it, but the ground also has a form. Square Kufic
  shows this best: strokes and gaps have the same thickness, so a single wide gap upsets the whole
  composition. Invert your colours now and then to see the spaces you have made by accident.
</p>
<h2>Continuity and enclosure</h2>
<p>
  The eye follows a line even when it is only implied, so elements that share an edge seem related. In Arabic
  text the right edge is the strongest, since every line begins there. A border or shared background groups
  its contents firmly enough to override proximity. Keep it in reserve, because many boxes make a heavy page.
</p>
<p>
  A bilingual menu can group by meaning, with each dish beside its translation, or by language, with a column
  for each. The first suits short phrases and the second suits paragraphs. Choose one and keep to it.
</p>
<p>
  The principles can conflict. When someone misreads your page, look for an element that resembles one group
  while standing beside another.
</p>
<blockquote><p>Try space first, then alignment. Draw a box only when those are not enough.</p></blockquote>
<h2>Exercise</h2>
<ol>
  <li>Write a café menu of nine items in three sections, each with a name, a description and a price.</li>
  <li>Set it in one size, weight and colour, using only space and alignment.</li>
  <li>Make a second version that adds bold to one kind of information.</li>
  <li>
    Blur both until they are unreadable. If you cannot still see three sections, adjust the gaps and test
    again.
  </li>
</ol>
