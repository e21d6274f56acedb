<p>
  Without a grid, the position of every element is a new question, and your answer changes from page to page.
  A grid is a set of decisions made once. It speeds your work and teaches the reader where to look. The idea
  is older than printing: scribes pressed paper onto a mistara, a board strung with threads, to leave the same
  faint lines and margins on every leaf.
</p>
<h2>The parts</h2>
<ul>
  <li><strong>Margins</strong> protect the content from trimming, binding and thumbs.</li>
  <li><strong>Columns</strong> are vertical divisions; an element spans one or more.</li>
  <li><strong>Gutters</strong> separate columns and stop the eye crossing into the next text.</li>
  <li><strong>Baselines</strong> are evenly spaced horizontal lines on which text sits.</li>
</ul>
<h2>Start with a real paragraph</h2>
<p>
  Do not begin with a number of columns. Gather the content and find its longest heading, smallest picture and
  widest table. Then set a paragraph in your typeface, adjusting width and leading until it reads comfortably.
  That width tells you how many text columns fit, and that leading gives you a vertical unit.
</p>
<p>
  Take a page 210 mm wide with 15 mm margins, leaving 180 mm. Six columns with five 6 mm gutters are each 25
  mm wide. You can now give four to the text and two to captions, or show three equal pictures. Twelve columns
  are popular because twelve divides by 2, 3, 4 and 6, but a simple booklet may need only three.
</p>
<p>
  An Arabic publication is bound on the right, and each spread begins on its right-hand page. Set the
  document’s direction before you start, and allow enough inner margin for what the binding swallows.
</p>
<h2>When to break it</h2>
<img
  src="grid-poster.jpg"
  alt="A poster with visible columns behind the word Grid in English and Arabic, a red shape and a black circle"
  width="1200"
  height="900"
/>
<p>
  Here the two words share an edge and the red shape spans several columns. The black circle crosses the
  boundary between the two areas and ties them together. It attracts attention because everything around it is
  orderly.
</p>
<p>
  Break a grid at one point and by an obvious amount, since a small shift looks like a mistake. If you fight
  it on every page, it does not suit the content and should be rebuilt. Try it on your fullest and emptiest
  pages before adopting it.
</p>
<p>
  On screens the grid changes with the width: perhaps four columns on a phone and twelve on a desktop. Fix the
  gutters, let the columns stretch, and cap the width of text.
</p>
<blockquote><p>A good grid has room for your most difficult page.</p></blockquote>
<h2>Exercise</h2>
<ol>
  <li>Choose an Arabic article of about 300 words, with a heading and two captioned pictures.</li>
  <li>Build the six-column grid described above on an A4 page.</li>
  <li>
    Lay out the article three times: led by text, led by a picture, and with one element breaking the grid.
  </li>
  <li>Post the pages with their columns showing, and say which reads most easily.</li>
</ol>
