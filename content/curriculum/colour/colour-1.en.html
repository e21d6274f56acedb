<p>
  To say that a colour is wrong is not yet to know what to change. Every colour has three properties. Learn to
  see each one separately, and adjusting colour becomes a series of deliberate steps instead of a wander
  around the picker.
</p>
<h2>Three questions for any colour</h2>
<ul>
  <li><strong>Hue:</strong> which family is it in? This is its position on the colour wheel.</li>
  <li><strong>Lightness:</strong> how close is it to white or black? Painters call this value.</li>
  <li><strong>Saturation:</strong> how pure is it, or how far from grey?</li>
</ul>
<p>
  Navy and sky blue share a family and differ mainly in lightness. Brown is really a dark orange. Names such
  as olive and sand are useful with clients, but everyone imagines them differently, so always attach a
  swatch.
</p>
<img
  src="colour-wheel.jpg"
  alt="Twelve overlapping circles forming a colour wheel around the Arabic word for colour"
  width="1200"
  height="900"
/>
<p>
  Neighbouring hues sit together easily, and opposite ones intensify each other. The wheel says nothing about
  how much of each to use or how light it should be, which is why a correct scheme can still look unpleasant.
</p>
<h2>Lightness carries form</h2>
<p>
  The eye finds edges and fine detail through differences in lightness far more than through hue. Put red text
  on an equally light green and its edges shimmer, although the hues are far apart. In Arabic the first
  casualties are the dots and thin joins, the very things that tell letters apart.
</p>
<p>
  Hues are not equally light. In the picture, yellow is much lighter than blue. The familiar HSL model hides
  this by giving pure yellow and pure blue the same lightness of 50%. OKLCH was designed so that its numbers
  follow perception more closely, which makes it better for building even scales.
</p>
<h2>A colour changes with its neighbour</h2>
<p>
  One grey looks light on black, dark on white and slightly warm when surrounded by blue. This is simultaneous
  contrast. The chemist Chevreul studied it in the nineteenth century, and Josef Albers built many exercises
  on it in Interaction of Color. So never approve a colour from a small square on white. Judge it in position,
  at its real size, among its neighbours.
</p>
<p>
  When adjusting, change one property at a time. If two colours compete, desaturate one. If a shape melts into
  its background, separate their lightness. Change the hue last.
</p>
<p>
  Rest your eyes between attempts, because they adapt to a colour and make it seem quieter than it is. Turn
  off your screen’s blue-light filter, which shifts everything towards yellow.
</p>
<blockquote><p>When a design works in grey, choosing its colours is much easier.</p></blockquote>
<h2>Exercise</h2>
<ol>
  <li>Take one hue and make five steps from light to dark that look evenly spaced.</li>
  <li>Using only those, design a card with a heading, a small line of text and one shape.</li>
  <li>Make a second version with three different hues of similar lightness.</li>
  <li>Convert both to greyscale. Post all four images and say what vanished and what survived.</li>
</ol>
