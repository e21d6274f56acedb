<p>
  A calligrapher measures letters with the dot that the nib leaves. Change the pen and the size changes, but
  the proportions stay the same.
</p>
<img
  src="letter-study.jpg"
  alt="An alif beside a column of five rhombic dots, and a nun above a row of three"
  width="1200"
  height="900"
/>
<p>
  This alif is five dots tall, and the bowl of the nun is about three dots wide. No ruler is needed, because
  the tool that draws the letter also measures it.
</p>
<h2>Where the idea comes from</h2>
<p>
  Proportioned script, al-khatt al-mansub, is traditionally credited to the vizier Ibn Muqla, who died in
  Baghdad in 940. Ibn al-Bawwab and later Yaqut al-Mustasimi refined the practice. As calligraphers have
  handed it down, the system rests on three things:
</p>
<ul>
  <li>
    <strong>The dot:</strong> a rhombus made by pulling the cut reed diagonally for the width of its nib.
  </li>
  <li><strong>The alif:</strong> the reference letter, measured in dots stacked point to point.</li>
  <li>
    <strong>The circle:</strong> its diameter equals the alif, and it governs the curves of the other letters.
  </li>
</ul>
<p>
  The count varies by script and by school. An alif is about five dots in Naskh, seven in Thuluth and three in
  Ruqah. That is why Ruqah looks compact and Thuluth slender, even when one pen writes both.
</p>
<h2>Proportion makes weight</h2>
<p>
  Because the dot comes from the nib, it ties stroke thickness to letter height. Lengthen the alif with the
  same pen and it becomes lighter; shorten it and it becomes heavier. This also explains why stretching type
  in one direction looks wrong: some strokes thicken while others do not, as if two pens had been used.
</p>
<p>
  The dot measures white space too. A teacher places dots inside a bowl and between teeth, and the student
  copies the line until the hand remembers the distance. That repeated practice from a master’s model is
  called mashq.
</p>
<h2>Take the method into your work</h2>
<p>
  In a logo, take the dot of one letter as your unit and use it to define the gap between name and symbol, and
  the clear space around them. The rule then holds on a business card and on a building. In an interface,
  choose a unit of 4 or 8 pixels and derive every margin from it.
</p>
<p>
  Keep to a short scale of multiples, such as 8, 16, 24 and 48, so that each step is visibly different from
  the last.
</p>
<blockquote><p>Choose one unit, then make every distance in your design a multiple of it.</p></blockquote>
<p>
  Then check by eye. A circle looks smaller than a square of the same height, and an open letter adds its own
  white to the gap beside it. When you depart from the unit, have a reason you can point to.
</p>
<h2>Exercise</h2>
<ol>
  <li>With a chisel-tip pen, or two pencils taped together, draw a row of dots at a constant angle.</li>
  <li>Write alifs three, five and seven dots tall, and compare their weight.</li>
  <li>Write nun ten times with a bowl three dots wide, measuring each attempt afterwards.</li>
  <li>Write the word بيان with a two-dot margin around it. Post the sheet with your measurements showing.</li>
</ol>
