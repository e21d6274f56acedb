<p>
  In many shopping centres you can see Arabic names assembled from chopped and rotated Latin letters: a u
  turned into a nun, an l into an alif. To someone who cannot read Arabic, they match the original. An Arabic
  reader sees broken letters. The aim is one personality in two names, each sound in its own script.
</p>
<h2>Agree on the name first</h2>
<p>
  Will it be transliterated or translated? How will you write sounds that Standard Arabic lacks? A hard g is
  written with jim in Egypt, and with ghayn or qaf elsewhere. An Arabic name may likewise have several Latin
  spellings. Show the name in ordinary type to readers from the market, listen to them say it, and fix one
  spelling before drawing.
</p>
<h2>Transfer the qualities</h2>
<p>Describe the existing logo as though to someone who cannot see it:</p>
<ul>
  <li><strong>Weight:</strong> how thick are the strokes compared with the counters?</li>
  <li><strong>Contrast:</strong> are they even, or thick and thin?</li>
  <li><strong>Construction:</strong> is it geometric, or does it show a hand and pen?</li>
  <li><strong>Terminals:</strong> are they sharp, round or angled?</li>
  <li><strong>Rhythm:</strong> is it tight and quick, or wide and slow?</li>
</ul>
<p>
  Then find an Arabic model that accepts those qualities. Kufi may suit a geometric logo, Naskh a bookish one
  and Ruqah an informal one. Try more than one.
</p>
<img
  src="type-specimen.jpg"
  alt="A Latin a and an Arabic ain, each with thick and thin strokes"
  width="1200"
  height="900"
/>
<p>
  Notice where the weight falls. Traditional Latin has thick verticals and thin horizontals, whereas Naskh
  puts much of its weight on horizontals, because the pen is cut and held differently. Match the amount of
  contrast, and let each script put it where readers expect it.
</p>
<h2>What you cannot trade away</h2>
<p>
  Preserve joins and breaks, the number of teeth, and the dots. A tooth as tall as a lam makes a different
  word. If the Latin has a signature detail, such as a diagonal cut, find one natural position for it in the
  Arabic instead of repeating it on every letter.
</p>
<h2>Bring the names together</h2>
<p>
  Balance them by visible ink, since equal heights can still have unequal weights. Prepare a horizontal lockup
  with Arabic on the right, a stacked one, and each language alone. Set the minimum size by the first detail
  to disappear, usually a dot or a counter. Check local signage rules too: some require Arabic and specify its
  position or size.
</p>
<p>
  Test in the real material: on a built-up sign, each dot is a separate piece that must be large enough to fix
  and light.
</p>
<blockquote><p>Each name should work as a logo when the other is absent.</p></blockquote>
<h2>Exercise</h2>
<ol>
  <li>Invent a short brand name and set it in a Latin typeface with a clear character.</li>
  <li>Describe its five qualities, then draw the Arabic by hand from two different models.</li>
  <li>Show both, without the Latin, to three Arabic readers and record what they read.</li>
  <li>Develop the clearer one, and post horizontal and stacked lockups in black.</li>
</ol>
