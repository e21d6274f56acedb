<p>
  Before you choose a typeface or alter a letter in a logo, you need to know what makes each letter itself.
  Some parts tolerate a great deal of change. Touch others and people will read a different word.
</p>
<h2>One letter, several shapes</h2>
<p>
  Arabic has 28 letters, runs from right to left and has no capitals. Letters join, and their shape depends on
  their position: isolated, initial, medial or final. The letter ain has an open head at the start of a word,
  a closed one in the middle, and a large sweeping curve at the end.
</p>
<p>
  Six letters never join the one that follows: alif, dal, dhal, ra, zay and waw. They leave small gaps inside
  a word. Those gaps must stay clearly narrower than the space between words, or the reader cannot tell where
  one word ends.
</p>
<h2>Parts worth naming</h2>
<ul>
  <li><strong>Stem:</strong> the upright of alif and lam, which sets the vertical rhythm of the line.</li>
  <li><strong>Tooth:</strong> the short rise in ba and sin. Crowded teeth are hard to count.</li>
  <li><strong>Bowl:</strong> the descending curve of a final nun, sin or sad.</li>
  <li>
    <strong>Eye:</strong> the enclosed counter of sad or fa, and the first thing to clog at small sizes.
  </li>
  <li><strong>Join:</strong> the stroke that links a letter to its neighbour along the baseline.</li>
</ul>
<h2>Arabic has no single x-height</h2>
<p>
  Most of a Latin lower-case letter sits between the baseline and the x-height. Arabic has one height for
  teeth, another for loops and several depths of descender. Force it between the two Latin lines and the bowls
  become cramped and the letters start to look alike.
</p>
<img
  src="type-specimen.jpg"
  alt="A Latin a between two guidelines, beside an Arabic ain that extends above and below them"
  width="1200"
  height="900"
/>
<p>
  Here the ain crosses both guidelines, yet the pair belongs together, because the strokes have a similar
  weight and both move from thick to thin. Harmony comes more from weight and drawing than from matching
  heights.
</p>
<h2>Dots belong to the letter</h2>
<p>
  Ba, ta and tha share one body and differ only in the number and position of their dots. Never delete a dot
  because it disturbs a composition, or move it so far that it seems to belong to the next letter. Vowel marks
  are different: everyday text omits most of them, while poetry, children’s books and ambiguous words keep
  them.
</p>
<p>
  Watch the ends of words in particular. Only two dots separate the name علي from the preposition على, so
  check such pairs at your smallest size before you commit to a typeface.
</p>
<blockquote>
  <p>
    Change a letter as much as you like, provided that someone who has not been told the word can read it at
    once.
  </p>
</blockquote>
<h2>Exercise</h2>
<ol>
  <li>Set the phrase مهرجان الخط العربي in a Naskh, a Kufi and a typeface made for screens.</li>
  <li>Enlarge each, and draw its baseline, alif height, tooth height and deepest descender.</li>
  <li>Colour the counters. Reduce the phrase until the first one clogs, and record the size.</li>
  <li>Post the comparison in Typography, saying which you would use for small text and why.</li>
</ol>
