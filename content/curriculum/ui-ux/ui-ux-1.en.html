<p>
  An interface does not become Arabic when its text is translated, or when the whole screen is flipped. Some
  elements take their direction from reading and must turn with it. Others take it from something else and
  stay as they are. For each one, ask where its direction comes from.
</p>
<h2>What follows reading</h2>
<p>
  A row starts on the right, so the picture and title move there and secondary actions go left. The first tab
  is the rightmost, the back arrow points right, and steps advance leftwards. Motion follows too: if Next
  points left, the next page should enter from the left.
</p>
<img
  src="wallet-app.jpg"
  alt="Wallet screens, with a white list whose circles sit to the right of its lines"
  width="1200"
  height="900"
/>
<p>
  On the white screen the circles sit on the right and the lines start beside them on a shared edge. When
  handing over such a design, describe spacing with start and end instead of left and right, so that one
  specification serves both languages.
</p>
<h2>What stays</h2>
<ul>
  <li><strong>Numbers:</strong> the digits of a price, phone number or card number keep their order.</li>
  <li><strong>Clocks:</strong> their hands turn the same way in every language.</li>
  <li><strong>The play button:</strong> its triangle still points right.</li>
  <li><strong>Logos, photographs, maps and ticks:</strong> flipping only distorts them.</li>
</ul>
<p>
  Platforms and products differ on some cases, including video timelines and the time axis of charts. Consult
  your platform’s guidelines, keep one direction throughout, and label the axis so that a rise cannot be read
  as a fall.
</p>
<h2>When directions mix</h2>
<p>
  Real Arabic text is full of Latin names, numbers and links. Devices order them with the Unicode
  Bidirectional Algorithm, which is usually right, but brackets, dashes and plus signs take their direction
  from their surroundings. The plus can jump to the far end of an international number, and groups of digits
  separated by spaces can swap. Ask the developer to isolate those runs and set their direction. Never fix
  them by typing backwards.
</p>
<p>
  What users write follows its own language: a long English comment still runs from left to right inside an
  Arabic interface. Put a Latin name, a price and a phone number in your design from the start.
</p>
<h2>Translation changes dimensions</h2>
<p>
  A short English label may become two Arabic words, and Arabic letters need more height. Let buttons grow
  with their text, check for clipped hamzas and dots, and check again with the phone’s text size enlarged.
</p>
<p>
  Choose one set of numerals throughout. Eastern Arabic digits are familiar in Egypt and much of the Mashriq,
  while the Maghreb uses 1, 2 and 3. Mixing them makes comparison harder.
</p>
<blockquote>
  <p>Mirror what expresses reading order. Leave what depicts something in the world.</p>
</blockquote>
<h2>Exercise</h2>
<ol>
  <li>Capture an English screen containing a list, icons and numbers.</li>
  <li>Mark every element as mirrored, unchanged or needing a decision.</li>
  <li>Redesign it in Arabic, including a Latin name and an international phone number.</li>
  <li>Post the two side by side and explain your three hardest decisions.</li>
</ol>
